import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';

// The setting among OWASP's equivalent ones that needs 32 MB for a hash.
const SCRYPT_COST = { N: 2 ** 15, r: 8, p: 3 };
const MAX_MEMORY_BYTES = 64 * 2 ** 20;
const KEY_BYTES = 32;
const SALT_BYTES = 16;

// Leaves half of Node's thread pool to file reads, DNS and images during a flood of sign-ins.
const limitConcurrency = pLimit(2);
const runScrypt = promisify(scrypt);

// Keyboards differ in whether they send "ő" as one code point or two.
const deriveKey = (password, salt, cost) =>
  limitConcurrency(() =>
    runScrypt(password.normalize('NFKC'), salt, KEY_BYTES, { ...cost, maxmem: MAX_MEMORY_BYTES }),
  );

const formatHash = ({ N, r, p }, salt, key) =>
  ['scrypt', N, r, p, salt, key.toString('hex')].join('$');

const UNMATCHABLE_HASH = formatHash(SCRYPT_COST, '', randomBytes(KEY_BYTES));

export async function hashPassword(password) {
  const salt = randomBytes(SALT_BYTES).toString('hex');
  return formatHash(SCRYPT_COST, salt, await deriveKey(password, salt, SCRYPT_COST));
}

/** Takes as long without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(password, passwordHash) {
  const [, N, r, p, salt, expectedKey] = (passwordHash ?? UNMATCHABLE_HASH).split('$');
  const key = await deriveKey(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(key, Buffer.from(expectedKey, 'hex'));
}
