import { createServer } from 'node:http';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import etag from '@fastify/etag';
import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import { MAX_JSON_BODY_BYTES } from '@kapualj/domain/limits';
import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { z } from 'zod';
import { createCachingListener, enableRouteCache } from '../cache/cached-routes.js';
import { registerStaffScope } from '../staff/staff-scope.js';
import { assertAccessDeclared, authorizeCaller, identifyCaller } from './access-control.js';
import { ApiError } from './api-error.js';
import { handleError } from './error-handler.js';
import { registerOpenApi } from './openapi.js';
import { guardRequestText } from './text-guard.js';
import { createLoadSheddingHook, createRateLimitHook } from './traffic-limits.js';

// Longer than the 60 s idle timeout of common load balancers, so that they close first.
const KEEP_ALIVE_TIMEOUT_MS = 72_000;
// Smaller bodies take at most three packets, and compressing each one would cost more than it saves.
const COMPRESSION_THRESHOLD_BYTES = 4096;

/** Checks a response and strips its undeclared fields. The schema is compiled at first use. */
function createSerializer({ schema }) {
  let compiledSchema;
  return (data) => JSON.stringify((compiledSchema ??= z.compile(schema)).parse(data));
}

async function registerPlugins(app, { settings }) {
  const isHttps = settings.publicUrl.startsWith('https:');
  // @fastify/helmet would build this middleware again for every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: isHttps ? [] : null } },
    // Other sites embed the public images in link previews.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, done),
  );
  if (settings.corsOrigin) {
    await app.register(cors, {
      delegator: async (request) => ({
        origin: !request.url.startsWith('/staff') && settings.corsOrigin,
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['etag', 'retry-after', 'date'],
        maxAge: 7200,
      }),
    });
  }
  await app.register(cookie, { hook: false });
  await app.register(formbody);
  await app.register(multipart);
  await app.register(etag, { weak: true });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    globalDecompression: false,
  });
}

/** Many clients send the JSON content type on every request, also on those without a body. */
function allowEmptyJsonBody(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null),
  );
}

async function registerRequestHooks(app, context) {
  app.decorateRequest('session', null);
  app.decorateRequest('staff', null);
  app.decorateReply('cacheExpiresAt', null);
  app.addHook('onRequest', await createLoadSheddingHook(app, context));
  app.addHook('onRequest', (request, reply) => {
    reply.header('cache-control', 'private, no-store');
    // `?type=&q=` means the same as leaving those parameters out.
    for (const name in request.query) if (request.query[name] === '') delete request.query[name];
    return identifyCaller(context, request);
  });
  app.addHook('onRequest', await createRateLimitHook(app, context));
  app.addHook('onRequest', authorizeCaller);
  app.addHook('preHandler', guardRequestText);
  app.addHook('onResponse', async ({ method, routeOptions, log }, { statusCode, elapsedTime }) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: statusCode };
    context.metrics.recordRequest(labels, elapsedTime);
    // Successful reads are counted in the metrics; logging each one would drown the rest.
    const level = method === 'GET' && statusCode < 400 ? 'debug' : 'info';
    log[level]({ ...labels, durationMs: Math.round(elapsedTime) }, 'Request completed');
  });
}

/** Builds the HTTP API from the features' routes. `app.routeTable` lists their definitions. */
export async function createApp(context) {
  const { settings, features, logger } = context;
  const app = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: settings.trustedProxies ?? false,
    forceCloseConnections: 'idle',
    frameworkErrors: handleError,
    serverFactory: (handleRequest) =>
      createServer(
        { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
        createCachingListener(context, handleRequest),
      ),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(createSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async ({ method }) => {
    throw new ApiError(404, 'not_found', `No ${method} route has this path`);
  });

  app.decorate('routeTable', []);
  app.addHook('onRoute', (route) => {
    assertAccessDeclared(route);
    enableRouteCache(context, route);
    app.routeTable.push(route);
  });
  allowEmptyJsonBody(app);
  await registerPlugins(app, context);
  await registerRequestHooks(app, context);
  await registerOpenApi(app);

  for (const registerRoutes of features.flatMap(({ routes = [] }) => routes)) {
    await app.register(async (scope) => void (await registerRoutes(scope, context)));
  }
  await app.register((scope) => registerStaffScope(scope, context), { prefix: '/staff' });
  await app.ready();
  return app;
}
