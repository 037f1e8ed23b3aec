import { problemSchema } from '@kapualj/domain/common-schemas';
import { parseJson } from '../../utils/parse-json';
import { ApiError } from './api-error';

export const REQUEST_TIMEOUT_MS = 20_000;

async function fetchText(url, init) {
  const response = await fetch(url, init);
  return { status: response.status, headers: response.headers, text: await response.text() };
}

/** Rejects at the timeout even if the platform's fetch does not abort a body that has started. */
function fetchWithTimeout(url, { timeoutMs, ...init }) {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new ApiError('timeout'));
      controller.abort();
    }, timeoutMs);
    fetchText(url, { ...init, signal: controller.signal })
      .finally(() => clearTimeout(timer))
      .then(resolve, (cause) => reject(new ApiError('network_error', { cause })));
  });
}

/** Without problem details, the answer came from a proxy or a captive portal and not from the API. */
function createResponseError(status, text) {
  const problem = parseJson(text, problemSchema);
  if (problem) return new ApiError(problem.code, { status, problem });
  return status >= 500 ? new ApiError('unavailable', { status }) : new ApiError('invalid_response');
}

/**
 * Sends one request. `body` is FormData or a JSON value. Resolves to `{data, etag}`, or to
 * `{isNotModified: true}` if `etag` still matches, and rejects with an `ApiError`.
 */
export async function sendHttpRequest(url, options = {}) {
  const { method = 'GET', body, schema, etag, accessToken } = options;
  const isJson = body !== undefined && !(body instanceof FormData);
  const { status, headers, text } = await fetchWithTimeout(url, {
    method,
    timeoutMs: options.timeoutMs ?? REQUEST_TIMEOUT_MS,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      accept: 'application/json',
      ...(isJson && { 'content-type': 'application/json' }),
      ...(etag && { 'if-none-match': etag }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...options.headers,
    },
  });
  if (status === 304 && etag) return { isNotModified: true };
  if (status >= 300) throw createResponseError(status, text);
  if (!text && !schema) return {};
  const data = parseJson(text, schema);
  if (data === undefined) throw new ApiError('invalid_response');
  return { data, text, etag: headers.get('etag') };
}
