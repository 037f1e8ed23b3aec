import { REQUEST_TIMEOUT_MS } from '../../services/api/http-request';

const { setTimeout: setRealTimeout } = globalThis;
const timeouts = [];

globalThis.setTimeout = (callback, delayMs, ...parameters) => {
  const timer = setRealTimeout(callback, delayMs, ...parameters);
  timeouts.push({ timer, callback, delayMs });
  return timer;
};

// A toast's or an animation's timer would otherwise fire after Jest has torn the environment down.
afterAll(() => timeouts.splice(0).forEach(({ timer }) => clearTimeout(timer)));

/** Makes every unanswered request time out now. */
export function expireRequestTimeouts() {
  for (const { callback, delayMs } of [...timeouts]) if (delayMs === REQUEST_TIMEOUT_MS) callback();
}
