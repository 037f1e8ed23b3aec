import rateLimit from '@fastify/rate-limit';
import underPressure from '@fastify/under-pressure';
import { MINUTE_MS } from '@kapualj/domain/budapest-time';
import { ApiError } from './api-error.js';

const MAX_TRACKED_CALLERS = 50_000;

const getAccountId = (request) => request.session?.userId ?? request.staff?.id;

/** An onRequest hook that answers 503 while the event loop or the database pool is saturated. */
export async function createLoadSheddingHook(app, { settings, database }) {
  await app.register(underPressure, {
    maxEventLoopDelay: settings.maxEventLoopDelayMs,
    // The returned hook answers, so that both overload signals give the same response.
    pressureHandler: () => {},
  });
  return async function shedLoad(request) {
    // The delay is Infinity for an interval without samples, as happens at start-up.
    const { eventLoopDelay } = app.memoryUsage();
    const isOverloaded =
      (Number.isFinite(eventLoopDelay) && eventLoopDelay > settings.maxEventLoopDelayMs) ||
      database.pool.waitingCount >= settings.maxQueuedQueries;
    if (isOverloaded && !request.routeOptions.config.isProbe) {
      throw new ApiError(503, 'overloaded', 'The server is overloaded');
    }
  };
}

const getLimitDivisor = (request) => request.routeOptions.config.rateLimitDivisor ?? 1;

/**
 * An onRequest hook that counts requests per account, or per address for a guest. Routes with a
 * `config.rateLimitDivisor` are counted apart, against that fraction of the limit.
 */
export async function createRateLimitHook(app, { settings }) {
  await app.register(rateLimit, { global: false, cache: MAX_TRACKED_CALLERS });
  const checkLimit = app.createRateLimit({
    timeWindow: MINUTE_MS,
    cache: MAX_TRACKED_CALLERS,
    keyGenerator: (request) => `${getLimitDivisor(request)} ${getAccountId(request) ?? request.ip}`,
    max: (request) =>
      Math.ceil(
        (getAccountId(request) ? settings.rateLimitPerAccount : settings.rateLimitPerAddress) /
          getLimitDivisor(request),
      ),
  });
  return async function limitRate(request, reply) {
    if (request.routeOptions.config.isProbe) return;
    const { isExceeded, max, ttlInSeconds } = await checkLimit(request);
    if (!isExceeded) return;
    reply.header('retry-after', ttlInSeconds);
    throw new ApiError(429, 'rate_limited', `The limit is ${max} requests per minute`);
  };
}
