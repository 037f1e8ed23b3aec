const IGNORED_MESSAGES = [
  // Chromium logs every refused or failed request, although the app handles it.
  /^Failed to load resource/,
  // Software rendering in headless Chromium.
  /GL Driver Message|software WebGL/,
  // Only the development builds of the libraries log these.
  /props\.pointerEvents is deprecated|Accessing element\.ref/,
  /^\[Reanimated\] Reduced motion setting|^\[legend-list\] No unused container/,
];

/** A list that receives the uncaught exceptions, errors and warnings of every page in `context`. */
export function recordConsoleProblems(context) {
  const problems = [];
  context.on('weberror', (webError) => problems.push(webError.error().stack));
  context.on('console', (message) => {
    const isIgnored = IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (['error', 'warning'].includes(message.type()) && !isIgnored) problems.push(message.text());
  });
  return problems;
}
