const DEFAULT_TIMEOUT_MS = 10_000;

/** A failed call to an outside service. Its message is logged, so it holds no URL, key or body. */
export class GatewayError extends Error {
  constructor(gateway, message) {
    super(`${gateway} gateway: ${message}`);
    this.gateway = gateway;
  }
}

/**
 * Sends a request and reads the whole response within `timeoutMs`. Resolves to
 * `{status, ok, headers, text}` for any HTTP status, and throws a GatewayError if none arrives.
 */
export async function sendGatewayRequest(gateway, url, options = {}) {
  const { timeoutMs = DEFAULT_TIMEOUT_MS, ...init } = options;
  try {
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(timeoutMs) });
    const { status, ok, headers } = response;
    return { status, ok, headers, text: await response.text() };
  } catch (error) {
    const reason =
      error.name === 'TimeoutError'
        ? `no response within ${timeoutMs} ms`
        : `request failed (${error.cause?.code ?? error.name})`;
    throw new GatewayError(gateway, reason);
  }
}

/** Parses a response body with a zod `schema`, or throws a GatewayError. */
export function parseGatewayJson(gateway, { status, text }, schema) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new GatewayError(gateway, `unexpected response body with status ${status}`);
  }
}
