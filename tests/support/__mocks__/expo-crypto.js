import { createHash } from 'node:crypto';

export { randomUUID } from 'node:crypto';
export const { CryptoDigestAlgorithm } = jest.requireActual('expo-crypto');

export const digestStringAsync = async (algorithm, text) =>
  createHash(algorithm).update(text).digest('hex');
