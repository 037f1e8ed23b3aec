import { Logger } from 'graphile-worker';

// graphile-worker reports every completed job as info.
const LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

export const createWorkerLogger = (logger) =>
  new Logger(() => (level, message) => logger[LEVELS[level]](message));
