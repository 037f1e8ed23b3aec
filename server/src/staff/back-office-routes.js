import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { z } from 'zod';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../../admin/dist', import.meta.url));

const buildContentSecurityPolicy = ({ publicUrl }) =>
  [
    "default-src 'self'",
    // MUI and Leaflet write their styles at run time.
    "style-src 'self' 'unsafe-inline'",
    `img-src 'self' data: blob: ${new URL(publicUrl).origin}`,
    // The QR decoder starts its worker from a blob.
    "worker-src 'self' blob:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');

/** Serves the output of `npm run build` at `/admin/`. */
export async function registerBackOfficeRoutes(app, { settings }) {
  await app.register(fastifyStatic, { root: BUILD_DIRECTORY, serve: false, suppressWarning: true });
  const config = { access: 'public' };

  app.get('/admin', { config, schema: { hide: true } }, (request, reply) =>
    reply.redirect('/admin/'),
  );

  app.get(
    '/admin/*',
    { config, schema: { hide: true, params: z.object({ '*': z.string().max(200) }) } },
    ({ params }, reply) => {
      const filePath = params['*'] || 'index.html';
      // An asset's name holds the hash of its content.
      const cacheOptions = filePath.startsWith('assets/') ? { maxAge: '1y', immutable: true } : {};
      return reply
        .header('content-security-policy', buildContentSecurityPolicy(settings))
        .sendFile(filePath, cacheOptions);
    },
  );
}
