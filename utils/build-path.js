/** Appends `parameters` to the query of `path`, leaving out the empty ones. Arrays are comma-joined. */
export function buildPath(path, parameters) {
  const query = new URLSearchParams(
    Object.entries(parameters)
      .map(([name, value]) => [name, String(value ?? '')])
      .filter(([, value]) => value !== ''),
  ).toString();
  if (!query) return path;
  return `${path}${path.includes('?') ? '&' : '?'}${query}`;
}
