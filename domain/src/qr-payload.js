import { base32nopad, utf8 } from '@scure/base';

/*
 * A payload is `<ticket id>.<event tag>.<key id>.<signature>`, and the Ed25519 signature covers the
 * text before it. The event tag lets an offline door admit a ticket sold after its last download.
 *
 * A keyboard-wedge scanner sends the key positions of the English layout. A computer with the
 * Hungarian layout reads `0` as `ö` and `-` as `ü`, which parsing reverses, and swaps Y and Z,
 * for which the Base32 parts use 8 and 9.
 */
const PAYLOAD_PARTS =
  /^([0-9A-F]{8}(?:-[0-9A-F]{4}){3}-[0-9A-F]{12})\.([0-9A-F]{8})\.([2-9A-X]{2,13})\.([2-9A-X]{103})$/;

const encodeBytes = (bytes) => base32nopad.encode(bytes).replaceAll('Y', '8').replaceAll('Z', '9');
const decodeBytes = (text) => base32nopad.decode(text.replaceAll('8', 'Y').replaceAll('9', 'Z'));

export const getEventTag = (eventId) => eventId.slice(0, 8);

const buildSignedText = ({ ticketId, eventTag, keyId }) =>
  `${ticketId}.${eventTag}.${encodeBytes(utf8.decode(keyId))}`;

/** `signMessage(bytes)` returns the Ed25519 signature by the key `keyId`. */
export function createQrPayload({ ticketId, eventId, keyId }, signMessage) {
  const signedText = buildSignedText({ ticketId, eventTag: getEventTag(eventId), keyId });
  return `${signedText}.${encodeBytes(signMessage(utf8.decode(signedText)))}`;
}

function parseQrPayload(text) {
  const parts = text
    .trim()
    .toUpperCase()
    .replaceAll('Ö', '0')
    .replaceAll('Ü', '-')
    .match(PAYLOAD_PARTS);
  if (!parts) return null;
  try {
    return {
      ticketId: parts[1].toLowerCase(),
      eventTag: parts[2].toLowerCase(),
      keyId: utf8.encode(decodeBytes(parts[3])),
      signature: decodeBytes(parts[4]),
    };
  } catch {
    return null;
  }
}

/**
 * `{ticketId, eventTag}` if `text` is a correctly signed payload, otherwise `null`.
 * `verifySignature({keyId, message, signature})` returns a boolean.
 */
export function verifyQrPayload(text, verifySignature) {
  const payload = parseQrPayload(text);
  if (!payload) return null;
  const { ticketId, eventTag, keyId, signature } = payload;
  const message = utf8.decode(buildSignedText(payload));
  return verifySignature({ keyId, message, signature }) ? { ticketId, eventTag } : null;
}
