import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import escapeHtml from 'escape-html';
import { SignJWT, jwtVerify } from 'jose';
import { TEST_RESIDENTS } from '../test-logins.js';
import { renderMockPage } from './mock-page.js';

const GOOGLE_CLIENT_SECRET = 'mock-google-secret';
const BUNDLE_ID = 'hu.kapualj.app';
const ID_TOKEN_LIFETIME_SECONDS = 600;

const signingKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const signingKeyId = randomUUID();
const appleClientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const hashSha256 = (text, encoding) => createHash('sha256').update(text).digest(encoding);

const getPerson = (subject) =>
  TEST_RESIDENTS.find((resident) => resident.subject === subject) ?? {
    lastName: 'Teszt',
    firstName: subject,
    email: `${subject}@example.com`,
  };

const renderHiddenInputs = (fields) =>
  Object.entries(fields)
    .map(([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`)
    .join('');

const PROVIDERS = {
  google: {
    title: 'Google-bejelentkezés',
    clientId: 'mock-client.apps.googleusercontent.com',
    cancellationError: 'access_denied',
    getEnvironment: (issuer, clientId) => ({
      GOOGLE_ISSUER: issuer,
      GOOGLE_CLIENT_ID: clientId,
      GOOGLE_CLIENT_SECRET,
    }),
    isClientValid: ({ client_secret: secret, code_verifier: verifier = '' }, authorization) =>
      secret === GOOGLE_CLIENT_SECRET &&
      hashSha256(verifier, 'base64url') === authorization.code_challenge,
    sendResult: (reply, redirectUri, { user, ...fields }) =>
      reply.redirect(`${redirectUri}?${new URLSearchParams(fields)}`, 303),
  },
  apple: {
    title: 'Apple-bejelentkezés',
    clientId: `${BUNDLE_ID}.web`,
    cancellationError: 'user_cancelled_authorize',
    getEnvironment: (issuer, clientId) => ({
      APPLE_ISSUER: issuer,
      APPLE_SERVICES_ID: clientId,
      APPLE_TEAM_ID: 'MOCKTEAM01',
      APPLE_KEY_ID: 'MOCKKEY001',
      APPLE_PRIVATE_KEY: appleClientKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      IOS_BUNDLE_ID: BUNDLE_ID,
    }),
    isClientValid: ({ client_secret: secret, client_id: subject }) =>
      jwtVerify(secret, appleClientKeys.publicKey, { issuer: 'MOCKTEAM01', subject }).catch(
        () => false,
      ),
    sendResult: (reply, redirectUri, fields) =>
      reply.type('text/html').send(
        renderMockPage(
          'Visszatérés az alkalmazásba',
          `<form method="post" action="${escapeHtml(redirectUri)}">${renderHiddenInputs(fields)}</form>
           <script>document.forms[0].submit()</script>`,
        ),
      ),
  },
};

const renderAccountChooser = (title) =>
  renderMockPage(
    title,
    `<form method="post">${TEST_RESIDENTS.map(
      ({ subject, lastName, firstName }) =>
        `<button name="subject" value="${subject}">${lastName} ${firstName}</button>`,
    ).join('')}<button class="secondary" name="cancel" value="1">Mégse</button></form>`,
  );

/** An OpenID Connect provider with the wire format of `providerName`: `google` or `apple`. */
export function createIdentityMock(providerName, { clock, getBaseUrl }) {
  const provider = PROVIDERS[providerName];
  const authorizationsByCode = new Map();
  const activeRefreshTokens = new Set();

  function signIdToken({ subject, nonce, client_id: audience = provider.clientId, claims }) {
    const { lastName, firstName, email } = getPerson(subject);
    const issuedAt = Math.floor(clock.now().getTime() / 1000);
    return new SignJWT({
      iss: getBaseUrl(),
      aud: audience,
      sub: subject,
      iat: issuedAt,
      exp: issuedAt + ID_TOKEN_LIFETIME_SECONDS,
      nonce,
      email,
      email_verified: true,
      ...(providerName === 'google' && { name: `${lastName} ${firstName}` }),
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: signingKeyId })
      .sign(signingKeys.privateKey);
  }

  function issueCode(authorization) {
    const code = randomUUID();
    authorizationsByCode.set(code, authorization);
    return code;
  }

  async function exchangeCode({ body }, reply) {
    const authorization = authorizationsByCode.get(body.code);
    authorizationsByCode.delete(body.code);
    const isValid =
      authorization &&
      body.client_id === authorization.client_id &&
      body.redirect_uri === authorization.redirect_uri &&
      (await provider.isClientValid(body, authorization));
    if (!isValid) return reply.code(400).send({ error: 'invalid_grant' });
    const refreshToken = providerName === 'apple' ? randomUUID() : undefined;
    if (refreshToken) activeRefreshTokens.add(refreshToken);
    return {
      id_token: await signIdToken(authorization),
      access_token: randomUUID(),
      refresh_token: refreshToken,
      token_type: 'Bearer',
      expires_in: 3600,
    };
  }

  return {
    activeRefreshTokens,
    getEnvironment: () => provider.getEnvironment(getBaseUrl(), provider.clientId),

    /** An ID token for the raw `nonce`. `claims` overrides its claims. */
    createIdToken: ({ subject, nonce, claims }) =>
      signIdToken({ subject, nonce: hashSha256(nonce, 'hex'), claims }),

    /** What the operating system's Apple sign-in sheet returns for `nonceHash`. */
    async createNativeCredential({ subject, nonceHash }) {
      const authorization = { subject, nonce: nonceHash, client_id: BUNDLE_ID };
      return {
        identityToken: await signIdToken(authorization),
        authorizationCode: issueCode(authorization),
      };
    },

    registerRoutes(app) {
      app.get('/.well-known/openid-configuration', async () => ({
        issuer: getBaseUrl(),
        authorization_endpoint: `${getBaseUrl()}/authorize`,
        token_endpoint: `${getBaseUrl()}/token`,
        revocation_endpoint: `${getBaseUrl()}/revoke`,
        jwks_uri: `${getBaseUrl()}/keys`,
      }));
      app.get('/keys', async () => ({
        keys: [
          { ...signingKeys.publicKey.export({ format: 'jwk' }), kid: signingKeyId, alg: 'RS256' },
        ],
      }));
      app.get('/authorize', (request, reply) =>
        reply.type('text/html').send(renderAccountChooser(provider.title)),
      );
      app.post('/authorize', ({ query, body: { subject } }, reply) => {
        const { lastName, firstName } = getPerson(subject);
        const result = subject
          ? {
              code: issueCode({ ...query, subject }),
              user: JSON.stringify({ name: { lastName, firstName } }),
            }
          : { error: provider.cancellationError };
        return provider.sendResult(reply, query.redirect_uri, { state: query.state, ...result });
      });
      app.post('/token', exchangeCode);
      app.post('/revoke', async ({ body }, reply) => {
        if (!(await provider.isClientValid(body, {}))) {
          return reply.code(400).send({ error: 'invalid_client' });
        }
        activeRefreshTokens.delete(body.token);
        return '';
      });
    },
  };
}
