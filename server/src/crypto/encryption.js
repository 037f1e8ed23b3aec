import { CompactEncrypt, compactDecrypt } from 'jose';

/** Encrypts `text` as a JWE under the first of `ENCRYPTION_KEYS`. */
export const encryptText = ({ encryptionKeys: [key] }, text) =>
  new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM', kid: key.id })
    .encrypt(key.secret);

export async function decryptText({ encryptionKeys }, encryptedText) {
  const { plaintext } = await compactDecrypt(
    encryptedText,
    ({ kid }) => {
      const key = encryptionKeys.find(({ id }) => id === kid);
      if (!key) throw new Error(`ENCRYPTION_KEYS has no key with id "${kid}"`);
      return key.secret;
    },
    { keyManagementAlgorithms: ['dir'], contentEncryptionAlgorithms: ['A256GCM'] },
  );
  return Buffer.from(plaintext).toString();
}
