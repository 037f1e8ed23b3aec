import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'hu-HU',
  // A zone far from Budapest exposes code that depends on the device's time zone.
  timezoneId: 'Asia/Tokyo',
};

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.flatMap((name) =>
      process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

/** Launch options for a Chromium that can reach loopback addresses only. */
export const getLaunchOptions = (extraArguments = []) => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--no-proxy-server',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ...extraArguments,
  ],
});
