import { MINUTE_MS } from '@kapualj/domain/budapest-time';
import { providerSchema } from '@kapualj/domain/users';
import { z } from 'zod';
import { decryptText, encryptText } from '../crypto/encryption.js';
import { createToken } from '../crypto/tokens.js';
import { GatewayError } from '../gateways/gateway-request.js';
import { createFieldError } from '../http/api-error.js';
import { storeGrant } from './provider-grants.js';
import { getIdentityGateway } from './sign-in.js';

// Long enough to recover a forgotten password at the provider.
const STATE_LIFETIME_MS = 30 * MINUTE_MS;
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

const params = z.object({ provider: providerSchema });
const startQuerySchema = z.object({ nonceHash: z.hash('sha256').toLowerCase() });
const callbackSchema = z.object({
  state: z.string().max(2000),
  code: z.string().max(2000).optional(),
  error: z.string().max(200).optional(),
  user: z.string().max(2000).optional(),
});

/** The name in Apple's `user` form field, family name first. */
function parseAppleName(userJson) {
  try {
    const { lastName, firstName } = JSON.parse(userJson).name;
    return [lastName, firstName].join(' ').trim().slice(0, 100);
  } catch {
    return '';
  }
}

/**
 * The authorization code flow. It ends at the one configured return address, with `idToken` or
 * `error` in the fragment, which no proxy logs. The token is useless without the app's raw nonce.
 */
export function registerBrowserSignInRoutes(app, context) {
  const { settings, clock } = context;
  const getRedirectUri = (provider) => `${settings.publicUrl}/auth/${provider}/callback`;
  const returnToApp = (reply, result) =>
    reply.redirect(`${settings.signInReturnUrl}#${new URLSearchParams(result)}`, 303);

  async function completeSignIn(provider, { state, code, error, user }, reply) {
    const flow = await decryptText(settings, state)
      .then(JSON.parse)
      .catch(() => null);
    if (flow?.provider !== provider) throw createFieldError('state', 'not issued by this server');
    if (!code || flow.expiresAtMs < clock.now().getTime()) {
      const isCancelled = CANCELLATION_ERRORS.includes(error);
      return returnToApp(reply, { error: isCancelled ? 'cancelled' : 'sign_in_failed' });
    }
    const { idToken, grant } = await getIdentityGateway(context, provider).exchangeCode({
      code,
      redirectUri: getRedirectUri(provider),
      codeVerifier: flow.codeVerifier,
    });
    await storeGrant(context, { provider, nonceHash: flow.nonceHash, grant });
    const displayName = parseAppleName(user);
    return returnToApp(reply, { idToken, ...(displayName && { displayName }) });
  }

  // The user is in a browser here, so a provider's failure goes back to the app to be shown there.
  app.setErrorHandler((error, request, reply) => {
    if (!(error instanceof GatewayError)) throw error;
    request.log.warn({ err: error }, 'Browser sign-in failed');
    return returnToApp(reply, { error: 'sign_in_unavailable' });
  });

  const config = { access: 'public' };

  app.get(
    '/auth/:provider/start',
    { config, schema: { params, querystring: startQuerySchema } },
    async ({ params: { provider }, query: { nonceHash } }, reply) => {
      const codeVerifier = createToken();
      const expiresAtMs = clock.now().getTime() + STATE_LIFETIME_MS;
      const flow = { provider, nonceHash, codeVerifier, expiresAtMs };
      return reply.redirect(
        await getIdentityGateway(context, provider).createAuthorizationUrl({
          redirectUri: getRedirectUri(provider),
          state: await encryptText(settings, JSON.stringify(flow)),
          nonce: nonceHash,
          codeVerifier,
        }),
      );
    },
  );

  app.get(
    '/auth/:provider/callback',
    { config, schema: { params, querystring: callbackSchema } },
    (request, reply) => completeSignIn(request.params.provider, request.query, reply),
  );

  // Apple answers with a cross-site form POST.
  app.post(
    '/auth/:provider/callback',
    { config, schema: { params, body: callbackSchema } },
    (request, reply) => completeSignIn(request.params.provider, request.body, reply),
  );
}
