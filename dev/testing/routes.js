/** The routes of a backend, one per method, without the generated HEAD and OPTIONS routes. */
export const listRoutes = ({ app }) =>
  app.routeTable
    .flatMap((route) => [route.method].flat().map((method) => ({ ...route, method })))
    .filter(({ method }) => !['HEAD', 'OPTIONS'].includes(method));

const encodeValue = (value) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value ?? null)).toWellFormed(),
  );

/** The route's `url` pattern with `params` filled in and `query` appended. */
export function buildRoutePath({ url }, params = {}, query = {}) {
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeValue(value)}`);
  const path = url.replace(/:(\w+)|\*/g, (match, name = '*') => encodeValue(params[name]));
  return `${path}?${search.join('&')}`;
}
