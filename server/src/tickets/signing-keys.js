import { createPrivateKey, createPublicKey, sign } from 'node:crypto';
import { createQrPayload } from '@kapualj/domain/qr-payload';

// The PKCS #8 encoding of an Ed25519 private key is this prefix and the 32-byte secret (RFC 8410).
const PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

const privateKeysBySecret = new WeakMap();

function getPrivateKey(secret) {
  if (!privateKeysBySecret.has(secret)) {
    const key = Buffer.concat([PKCS8_PREFIX, secret]);
    privateKeysBySecret.set(secret, createPrivateKey({ key, format: 'der', type: 'pkcs8' }));
  }
  return privateKeysBySecret.get(secret);
}

/** A ticket's QR payload, signed with the first of `TICKET_SIGNING_KEYS`. */
export const signTicket = ({ ticketSigningKeys: [key] }, ticketId, eventId) =>
  createQrPayload({ ticketId, eventId, keyId: key.id }, (message) =>
    sign(null, message, getPrivateKey(key.secret)),
  );

export const getPublicKeys = ({ ticketSigningKeys }) =>
  ticketSigningKeys.map(({ id, secret }) => ({
    id,
    publicKey: createPublicKey(getPrivateKey(secret)).export({ format: 'jwk' }).x,
  }));
