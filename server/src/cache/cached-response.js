import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const compressWithGzip = promisify(gzip);

// Covers the header lists and bookkeeping of one entry.
const ENTRY_OVERHEAD_BYTES = 4096;
const GZIP_ACCEPTED = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;

const createVariant = (status, headers, body) => ({
  status,
  headers,
  rawHeaders: Object.entries(headers).flatMap(([name, value]) => [name, String(value)]),
  body,
});

const encodingsByBody = new WeakMap();

async function encodeBody(body) {
  if (!encodingsByBody.has(body)) {
    encodingsByBody.set(body, {
      compressedBody: Buffer.from(await compressWithGzip(body)),
      entityTag: `"${createHash('sha1').update(body).digest('base64url')}"`,
    });
  }
  return encodingsByBody.get(body);
}

/**
 * Prepares every form in which `payload` is sent: plain, compressed and not modified. A Buffer is
 * one that its route retains, so it is compressed once and does not count towards the cache's size.
 */
export async function createCachedResponse({ payload, headers, expiresAtMs }) {
  const isRetained = Buffer.isBuffer(payload);
  const body = isRetained ? payload : Buffer.from(payload);
  const { compressedBody, entityTag } = await encodeBody(body);
  const commonHeaders = {
    ...headers,
    etag: `W/${entityTag}`,
    // Clients revalidate every time, so a published change reaches their next request.
    'cache-control': 'public, max-age=0, must-revalidate',
    vary: 'accept-encoding',
  };
  return {
    entityTag,
    expiresAtMs,
    byteCount: (isRetained ? 0 : body.length + compressedBody.length) + ENTRY_OVERHEAD_BYTES,
    notModified: createVariant(304, commonHeaders),
    plain: createVariant(200, { ...commonHeaders, 'content-length': body.length }, body),
    compressed: createVariant(
      200,
      { ...commonHeaders, 'content-encoding': 'gzip', 'content-length': compressedBody.length },
      compressedBody,
    ),
  };
}

export function selectVariant(response, requestHeaders) {
  if (requestHeaders['if-none-match']?.includes(response.entityTag)) return response.notModified;
  const acceptedEncodings = requestHeaders['accept-encoding'];
  return acceptedEncodings && GZIP_ACCEPTED.test(acceptedEncodings)
    ? response.compressed
    : response.plain;
}
