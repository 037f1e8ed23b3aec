import { createHash } from 'node:crypto';
import { SignJWT, createRemoteJWKSet, customFetch, errors, importPKCS8, jwtVerify } from 'jose';
import { z } from 'zod';
import { GatewayError, parseGatewayJson, sendGatewayRequest } from './gateway-request.js';

const GATEWAY = 'sign_in';
const CLIENT_SECRET_LIFETIME_SECONDS = 300;

const discoverySchema = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  revocation_endpoint: z.url(),
  jwks_uri: z.url(),
});
const tokenResponseSchema = z.object({
  id_token: z.string(),
  refresh_token: z.string().optional(),
});
const claimsSchema = z.object({
  sub: z.string().min(1).max(255),
  nonce: z.string(),
  exp: z.number(),
  email: z.string().default(''),
  name: z.string().default(''),
});

async function fetchKeySet(url) {
  const response = await sendGatewayRequest(GATEWAY, url);
  return Response.json(parseGatewayJson(GATEWAY, response, z.object({ keys: z.array(z.json()) })));
}

function createOpenIdClient(provider) {
  const { issuer, acceptedIssuers, clientId, nativeClientId = clientId } = provider;
  let metadata;

  async function getMetadata() {
    if (!metadata) {
      const url = `${issuer}/.well-known/openid-configuration`;
      const document = parseGatewayJson(
        GATEWAY,
        await sendGatewayRequest(GATEWAY, url),
        discoverySchema,
      );
      metadata ??= {
        ...document,
        keySet: createRemoteJWKSet(new URL(document.jwks_uri), { [customFetch]: fetchKeySet }),
      };
    }
    return metadata;
  }

  async function postForm(url, fields) {
    const clientSecret = await provider.getClientSecret(fields.client_id);
    const body = new URLSearchParams({ ...fields, client_secret: clientSecret });
    const response = await sendGatewayRequest(GATEWAY, url, { method: 'POST', body });
    if (!response.ok) throw new GatewayError(GATEWAY, `status ${response.status}`);
    return response;
  }

  async function requestTokens(fields) {
    const { token_endpoint: url } = await getMetadata();
    const response = await postForm(url, { grant_type: 'authorization_code', ...fields });
    const tokens = parseGatewayJson(GATEWAY, response, tokenResponseSchema);
    const refreshToken = tokens.refresh_token;
    return {
      idToken: tokens.id_token,
      grant: refreshToken && { clientId: fields.client_id, refreshToken },
    };
  }

  return {
    async createAuthorizationUrl({ redirectUri, state, nonce, codeVerifier }) {
      const url = new URL((await getMetadata()).authorization_endpoint);
      url.search = new URLSearchParams({
        response_type: 'code',
        client_id: clientId,
        redirect_uri: redirectUri,
        state,
        nonce,
        ...provider.authorizationParameters,
        ...(provider.supportsPkce && {
          code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
          code_challenge_method: 'S256',
        }),
      })
        .toString()
        // Apple requires a percent-encoded space between scopes.
        .replaceAll('+', '%20');
      return url.href;
    },

    /** Resolves to `{idToken, grant?}`; `grant` is what `revokeGrant` takes. */
    exchangeCode: ({ code, redirectUri, codeVerifier }) =>
      requestTokens({
        code,
        client_id: clientId,
        redirect_uri: redirectUri,
        ...(provider.supportsPkce && { code_verifier: codeVerifier }),
      }),

    exchangeNativeCode: (code) => requestTokens({ code, client_id: nativeClientId }),

    /** Resolves to the token's claims, or to `null` if it is not valid at `now`. */
    async verifyIdToken(idToken, now) {
      const { keySet } = await getMetadata();
      try {
        const { payload } = await jwtVerify(idToken, keySet, {
          algorithms: ['RS256'],
          issuer: acceptedIssuers,
          audience: [clientId, nativeClientId],
          currentDate: now,
        });
        const { sub, nonce, exp, email, name } = claimsSchema.parse(payload);
        return { subject: sub, nonce, expiresAt: new Date(exp * 1000), email, displayName: name };
      } catch (error) {
        if (error instanceof errors.JOSEError || error instanceof z.ZodError) return null;
        throw error;
      }
    },

    async revokeGrant(grant) {
      await postForm((await getMetadata()).revocation_endpoint, {
        client_id: grant.clientId,
        token: grant.refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}

export const createGoogleGateway = ({ issuer, clientId, clientSecret }) =>
  createOpenIdClient({
    issuer,
    // Google also issues tokens whose issuer has no scheme.
    acceptedIssuers: [issuer, issuer.replace('https://', '')],
    clientId,
    supportsPkce: true,
    authorizationParameters: { scope: 'openid email profile', prompt: 'select_account' },
    getClientSecret: () => clientSecret,
  });

export const createAppleGateway = ({ issuer, clientId, bundleId, teamId, keyId, privateKey }) =>
  createOpenIdClient({
    issuer,
    acceptedIssuers: [issuer],
    clientId,
    nativeClientId: bundleId,
    // Apple has no `prompt` parameter: its page always asks for the account.
    authorizationParameters: { scope: 'name email', response_mode: 'form_post' },
    getClientSecret: async (subject) =>
      new SignJWT({ iss: teamId, sub: subject, aud: issuer })
        .setProtectedHeader({ alg: 'ES256', kid: keyId })
        .setIssuedAt()
        .setExpirationTime(`${CLIENT_SECRET_LIFETIME_SECONDS}s`)
        .sign(await importPKCS8(privateKey, 'ES256')),
  });
