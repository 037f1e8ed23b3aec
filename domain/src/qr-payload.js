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

/** `signMessage(bytes)` returns the Ed25519 signature by the key `keyId`. */
export function createQrPayload({ ticketId, eventId, keyId }, signMessage) {
  const signedText = `${ticketId}.${getEventTag(eventId)}.${encodeBytes(utf8.decode(keyId))}`;
  return `${signedText}.${encodeBytes(signMessage(utf8.decode(signedText)))}`;
}

/**
 * Splits a scanned `text` into `{ticketId, eventTag, keyId, message, signature}` and `qrPayload`,
 * the payload as it was issued. Returns `null` for any other text. It verifies nothing.
 */
export function parseQrPayload(text) {
  const parts = text
    .trim()
    .toUpperCase()
    .replaceAll('Ö', '0')
    .replaceAll('Ü', '-')
    .match(PAYLOAD_PARTS);
  if (!parts) return null;
  const [ticketId, eventTag] = parts.slice(1, 3).map((part) => part.toLowerCase());
  const signedText = `${ticketId}.${eventTag}.${parts[3]}`;
  try {
    return {
      ticketId,
      eventTag,
      keyId: utf8.encode(decodeBytes(parts[3])),
      message: utf8.decode(signedText),
      signature: decodeBytes(parts[4]),
      qrPayload: `${signedText}.${parts[4]}`,
    };
  } catch {
    return null;
  }
}
