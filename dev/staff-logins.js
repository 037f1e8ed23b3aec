import { TOTP } from 'otpauth';

export const TEST_STAFF_PASSWORD = 'dunaligeti-kapualj';
export const TEST_TOTP_SECRET = 'KAPUALJDUNALIGETKAPUALJDUNALIGET';

export const TEST_STAFF = [
  { email: 'admin@example.com', displayName: 'Kapus Katalin', roles: ['admin'] },
  { email: 'szerkeszto@example.com', displayName: 'Hírös Hanna', roles: ['editor'] },
  { email: 'ugyintezo@example.com', displayName: 'Utas Ubul', roles: ['report_handler'] },
  { email: 'penztar@example.com', displayName: 'Pénzes Piroska', roles: ['box_office'] },
  { email: 'belepteto@example.com', displayName: 'Ajtai Attila', roles: ['check_in'] },
];

/** The code that an authenticator app would show at the time of the server's `clock`. */
export const generateTotpCode = (clock, secret = TEST_TOTP_SECRET) =>
  new TOTP({ secret }).generate({ timestamp: clock.now().getTime() });
