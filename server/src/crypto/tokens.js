import { createHash, randomBytes } from 'node:crypto';

export const createToken = () => randomBytes(32).toString('base64url');

/** Tokens are stored as their SHA-256, so a copy of the database authorises nothing. */
export const hashToken = (token) => createHash('sha256').update(token).digest();
