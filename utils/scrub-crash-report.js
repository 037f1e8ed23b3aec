const REDACTED = '[redacted]';
const SENSITIVE_PATTERNS = [
  // The query and fragment of an address hold positions, searches and ID tokens.
  /[?#][\w.-]+=[^\s"']*/g,
  /Bearer\s+\S+/gi,
  /[^\s@"'<(]{1,64}@[^\s@"'>)]+/g,
  // Session tokens and the parts of a JWT. A UUID is shorter.
  /[\w-]{40,}/g,
  // Coordinates.
  /\b\d{1,3}\.\d{3,}\b/g,
];

const scrubText = (text) =>
  text && SENSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, REDACTED), text);

/** A Sentry event without the fields and text that could hold a token, an e-mail or a position. */
export function scrubCrashReport({ user, request, breadcrumbs, extra, ...event }) {
  return {
    ...event,
    message: scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((item) => ({ ...item, value: scrubText(item.value) })),
    },
  };
}
