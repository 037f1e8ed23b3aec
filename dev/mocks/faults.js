import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';

/**
 * A fault applies to the next `count` requests (all, if absent) whose URL contains `path`:
 * - `fail`: answers `status` without processing the request
 * - `stall`: neither processes nor answers it
 * - `delay`: processes it, and answers after `delayMs`
 * - `drop_response`: processes it, then closes the connection without an answer
 */
export const faultSchema = z.object({
  mode: z.enum(['fail', 'stall', 'delay', 'drop_response']),
  path: z.string().default(''),
  count: z.int().positive().optional(),
  skipCount: z.int().nonnegative().default(0),
  status: z.int().default(500),
  delayMs: z.int().nonnegative().default(1000),
});

/** Injects faults into, and counts the requests of, the routes of one mock service. */
export function createFaultInjector() {
  let faults = [];
  const requestCountsByRoute = new Map();

  function takeFault(url) {
    const fault = faults.find(({ path, count }) => count > 0 && url.includes(path));
    if (!fault) return null;
    if (fault.skipCount > 0) {
      fault.skipCount -= 1;
      return null;
    }
    fault.count -= 1;
    return fault;
  }

  return {
    addFault(fault) {
      faults.push({ count: Infinity, ...faultSchema.parse(fault) });
    },
    clearFaults() {
      faults = [];
    },
    /** How many requests have reached the routes whose pattern contains `path`. */
    getRequestCount: (path = '') =>
      [...requestCountsByRoute]
        .filter(([route]) => route.includes(path))
        .reduce((total, [, count]) => total + count, 0),

    registerHooks(app) {
      app.decorateRequest('fault', null);
      app.addHook('preHandler', async (request, reply) => {
        const route = request.routeOptions.url;
        requestCountsByRoute.set(route, (requestCountsByRoute.get(route) ?? 0) + 1);
        request.fault = takeFault(request.url);
        if (request.fault?.mode === 'stall') reply.hijack();
        if (request.fault?.mode === 'fail')
          await reply.code(request.fault.status).send('Injected fault');
      });
      app.addHook('onSend', async ({ fault, raw }) => {
        if (fault?.mode === 'delay') await sleep(fault.delayMs, undefined, { ref: false });
        if (fault?.mode === 'drop_response') raw.socket.destroy();
      });
    },
  };
}
