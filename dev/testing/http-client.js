/**
 * A client for tests and benchmarks. Each method takes `(path, body, headers)`, except `get` and
 * `delete`, which take `(path, headers)`, and resolves to `{status, headers, body}`. A request body
 * is sent as JSON unless it is FormData or URLSearchParams. Redirects are not followed.
 */
export function createHttpClient(baseUrl, defaultHeaders = {}) {
  async function readBody(response) {
    const contentType = response.headers.get('content-type') ?? '';
    const content = Buffer.from(await response.arrayBuffer());
    if (content.length === 0) return undefined;
    if (contentType.includes('json')) return JSON.parse(content);
    return contentType.startsWith('text/') ? content.toString() : content;
  }

  async function sendRequest(method, path, body, headers) {
    const isJson = !(
      body === undefined ||
      body instanceof FormData ||
      body instanceof URLSearchParams
    );
    const response = await fetch(new URL(path, baseUrl), {
      method,
      redirect: 'manual',
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...defaultHeaders,
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  return {
    headers: defaultHeaders,
    sendRequest,
    get: (path, headers) => sendRequest('GET', path, undefined, headers),
    delete: (path, headers) => sendRequest('DELETE', path, undefined, headers),
    post: (path, body, headers) => sendRequest('POST', path, body, headers),
    put: (path, body, headers) => sendRequest('PUT', path, body, headers),
    patch: (path, body, headers) => sendRequest('PATCH', path, body, headers),
  };
}

/** The body of a 2xx response. Any other status throws, with the body in the message. */
export async function getSuccessBody(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 300) throw new Error(`Unexpected status ${status}: ${JSON.stringify(body)}`);
  return body;
}
