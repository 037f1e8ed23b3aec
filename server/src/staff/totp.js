import { Secret, TOTP } from 'otpauth';

const createTotp = (secret, label) => new TOTP({ issuer: 'Kapualj', label, secret });

/** 160 random bits in base32. */
export const createTotpSecret = () => new Secret().base32;

export const getTotpUri = (secret, email) => createTotp(secret, email).toString();

/** The time step whose code is `code`, within one step of `now`; otherwise `null`. */
export function findTotpStep(secret, code, now) {
  const totp = createTotp(secret);
  const timestamp = now.getTime();
  const offset = totp.validate({ token: code.replace(/\s/, ''), timestamp, window: 1 });
  return offset === null ? null : totp.counter({ timestamp }) + offset;
}
