import { renderMockPage } from './mock-page.js';

const RETURN_SCRIPT = `<script>
  if (parent === window) location.replace('kapualj://app/sign-in-return' + location.hash);
  else parent.postMessage({ url: location.href }, '*');
</script>`;

/** Replaces the verified app link that ends a sign-in: the page passes the result to the dev entry. */
export const createAppLinkMock = ({ getBaseUrl }) => ({
  getEnvironment: () => ({ SIGN_IN_RETURN_URL: `${getBaseUrl()}/sign-in-return` }),
  registerRoutes(app) {
    app.get('/sign-in-return', (request, reply) =>
      reply.type('text/html').send(renderMockPage('Visszatérés az alkalmazásba', RETURN_SCRIPT)),
    );
  },
});
