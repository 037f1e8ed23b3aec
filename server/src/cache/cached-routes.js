import { createCachedResponse, selectVariant } from './cached-response.js';

// Bounds staleness when a process dies between a commit and its invalidation message.
const TTL_MS = 30_000;

/**
 * An onRoute hook that serves a route with `config.cache = {tags}` through the response cache.
 * `tags` is an array or a function of the request. A handler whose result changes at a known time
 * sets `reply.cacheExpiresAt` to that instant.
 */
export function enableRouteCache({ responseCache, clock }, route) {
  if (!route.config?.cache) return;
  if (route.config.access !== 'public') {
    throw new Error(`${route.url} has config.cache, which requires config.access "public"`);
  }
  const { tags } = route.config.cache;
  const { handler, schema, url } = route;
  const hasParameters = Boolean(schema?.params ?? schema?.querystring);

  async function createResponse(request, reply) {
    const ttlEndMs = clock.now().getTime() + TTL_MS;
    const result = await handler(request, reply);
    const isSerialized = typeof result === 'string' || Buffer.isBuffer(result);
    return createCachedResponse({
      payload: isSerialized ? result : reply.serialize(result),
      headers: { 'content-type': 'application/json; charset=utf-8', ...reply.getHeaders() },
      expiresAtMs: Math.min(ttlEndMs, new Date(reply.cacheExpiresAt ?? ttlEndMs).getTime()),
    });
  }

  route.compress = false;
  route.handler = async (request, reply) => {
    // Otherwise each unknown query string would load and store a copy of the same response.
    const key = hasParameters ? request.url : url;
    const response =
      responseCache.get(key) ??
      (await responseCache.load(key, typeof tags === 'function' ? tags(request) : tags, () =>
        createResponse(request, reply),
      ));
    const { status, headers, body } = selectVariant(response, request.headers);
    return reply.code(status).headers(headers).send(body);
  };
}

/**
 * A request listener that answers cache hits, with the headers that the first response had, and
 * passes everything else to `handleRequest`. A hit skips routing, hooks and rate limits.
 */
export const createCachingListener =
  ({ responseCache, metrics }, handleRequest) =>
  (request, response) => {
    const cachedResponse = request.method === 'GET' && responseCache.get(request.url);
    if (!cachedResponse) return handleRequest(request, response);
    const { status, rawHeaders, body } = selectVariant(cachedResponse, request.headers);
    metrics.recordCacheHit();
    return response.writeHead(status, rawHeaders).end(body);
  };
