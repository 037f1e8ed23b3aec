import { ALL_TAGS } from '../cache/response-cache.js';
import { registerAuditHooks } from './audit-log.js';

/**
 * Registers the features' staff routes under `/staff`. A successful write invalidates the whole
 * response cache before it is answered, unless its route narrows that with `config.invalidates`.
 */
export async function registerStaffScope(app, context) {
  registerAuditHooks(app, context);
  app.addHook('onSend', async (request, reply) => {
    if (['GET', 'HEAD'].includes(request.method) || reply.statusCode >= 400) return;
    const { invalidates = [ALL_TAGS] } = request.routeOptions.config;
    if (invalidates.length > 0) await context.responseCache.invalidate(invalidates);
  });
  for (const registerRoutes of context.features.flatMap(({ staffRoutes = [] }) => staffRoutes)) {
    await app.register(async (scope) => void (await registerRoutes(scope, context)));
  }
}
