import { generateKeyPairSync, sign, verify } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createQrPayload, parseQrPayload } from './qr-payload.js';

const { privateKey, publicKey } = generateKeyPairSync('ed25519');

const ticketArbitrary = fc.record({
  ticketId: fc.uuid(),
  eventId: fc.uuid(),
  keyId: fc.stringMatching(/^[A-Za-z0-9]{1,8}$/),
});

const createPayload = (ticket) =>
  createQrPayload(ticket, (message) => sign(null, message, privateKey));

function isVerified(text) {
  const payload = parseQrPayload(text);
  return payload !== null && verify(null, payload.message, publicKey, payload.signature);
}

// Every key whose character differs between the English and the Hungarian layout.
const ENGLISH_KEYS = '`0-=[]\\;\'/~!@#$^&*()_+{}|:"<>?yzYZ';
const HUNGARIAN_KEYS = '0öüóőúűéá-§\'"+!/=()ÖÜÓŐÚŰÉÁ?:_zyZY';
const typeOnHungarianLayout = (text) =>
  [...text].map((key) => HUNGARIAN_KEYS[ENGLISH_KEYS.indexOf(key)] ?? key).join('');

const applyCapsLock = (text) =>
  text.replace(/./g, (key) => (key === key.toUpperCase() ? key.toLowerCase() : key.toUpperCase()));

describe('QR payload', () => {
  it('carries the ticket id and the key id under a valid signature', () => {
    fc.assert(
      fc.property(ticketArbitrary, ({ eventId, ...ids }) => {
        const text = createPayload({ eventId, ...ids });
        expect(parseQrPayload(text)).toMatchObject({ ...ids, qrPayload: text });
        expect(isVerified(text)).toBe(true);
      }),
    );
  });

  it('survives a keyboard-wedge scanner on a Hungarian layout, with or without Caps Lock', () => {
    fc.assert(
      fc.property(ticketArbitrary, (ticket) => {
        const text = createPayload(ticket);
        const typedText = `${typeOnHungarianLayout(text)}\r\n`;
        expect(parseQrPayload(typedText).qrPayload).toBe(text);
        expect(parseQrPayload(applyCapsLock(typedText)).qrPayload).toBe(text);
      }),
    );
  });

  it('is not verified after a change to any one character', () => {
    const text = createPayload(fc.sample(ticketArbitrary, 1)[0]);
    const changedTexts = [...text].map(
      (symbol, index) =>
        text.slice(0, index) + (symbol === '2' ? '3' : '2') + text.slice(index + 1),
    );
    expect(changedTexts.filter(isVerified)).toEqual([]);
  });

  it('parses any other text to null', () => {
    fc.assert(fc.property(fc.string({ unit: 'binary' }), (text) => parseQrPayload(text) === null));
  });
});
