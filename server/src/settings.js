import { z } from 'zod';

const urlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const portSchema = z.coerce.number().int().min(0).max(65535);
const countSchema = z.coerce.number().int().positive();
const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

/** `id:secret` pairs, each secret 32 bytes in base64. The first key is current, the rest retired. */
const keyListSchema = listSchema
  .pipe(
    z.array(
      z
        .string()
        .regex(/^[A-Za-z0-9]{1,8}:[\w+/-]{43}=?$/, 'expected <key id>:<32 bytes in base64>')
        .transform((text) => {
          const [id, secret] = text.split(':');
          return { id, secret: Buffer.from(secret, 'base64') };
        }),
    ),
  )
  .refine((keys) => new Set(keys.map(({ id }) => id)).size === keys.length, 'duplicate key id');

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// address'),
  DATABASE_POOL_SIZE: countSchema.min(4).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(4000),
  PUBLIC_URL: urlSchema,
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  MAP_DIR: z.string(),
  ENCRYPTION_KEYS: keyListSchema,
  TICKET_SIGNING_KEYS: keyListSchema,
  TRUSTED_PROXIES: listSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected an IP or CIDR')))
    .optional(),
  CORS_ORIGIN: z.string().optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  RATE_LIMIT_PER_ACCOUNT: countSchema.default(600),
  RATE_LIMIT_PER_ADDRESS: countSchema.default(12_000),
  MAX_QUEUED_QUERIES: countSchema.default(2000),
  MAX_EVENT_LOOP_DELAY_MS: countSchema.default(1000),
  SIGN_IN_RETURN_URL: z.url().optional(),
  IOS_BUNDLE_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.optional(),
  GOOGLE_ISSUER: urlSchema.default('https://accounts.google.com'),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  APPLE_ISSUER: urlSchema.default('https://appleid.apple.com'),
  APPLE_SERVICES_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().includes('BEGIN PRIVATE KEY').optional(),
  PAYMENT_URL: urlSchema.optional(),
  PAYMENT_POS_KEY: z.string().optional(),
  PAYMENT_PAYEE: z.email().optional(),
  WEATHER_URL: urlSchema.optional(),
  WEATHER_CONTACT: z.string().optional(),
  RATES_URL: urlSchema.optional(),
  TRANSPORT_URL: urlSchema.optional(),
  TRANSPORT_API_KEY: z.string().optional(),
  PUSH_RELAY_URL: urlSchema.optional(),
});

/** Setting any of `names` makes all of them, and those in `alsoRequired`, mandatory. */
const SETTING_GROUPS = [
  { names: ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'] },
  {
    names: ['APPLE_SERVICES_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
    alsoRequired: ['APPLE_TEAM_ID', 'IOS_BUNDLE_ID'],
  },
  { names: ['ANDROID_PACKAGE', 'ANDROID_CERTIFICATE_FINGERPRINTS'] },
  { names: ['PAYMENT_URL', 'PAYMENT_POS_KEY', 'PAYMENT_PAYEE'] },
  { names: ['WEATHER_URL', 'WEATHER_CONTACT'] },
  { names: ['TRANSPORT_URL', 'TRANSPORT_API_KEY'] },
  { names: ['PUSH_RELAY_URL'], alsoRequired: ['IOS_BUNDLE_ID'] },
];

/** A problem that the operator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

function findIncompleteGroups(variables) {
  return SETTING_GROUPS.flatMap(({ names, alsoRequired = [] }) => {
    const presentName = names.find((name) => name in variables);
    return [...names, ...alsoRequired]
      .filter((name) => presentName && !(name in variables))
      .map((name) => `${name}: required because ${presentName} is set`);
  });
}

function parseEnvironment(environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(variables, {
    error: ({ input }) => (input === undefined ? 'required' : undefined),
  });
  const problems = [
    ...(error?.issues ?? []).map(({ path, message }) => `${path[0]}: ${message}`),
    ...findIncompleteGroups(variables),
  ];
  if (problems.length > 0) throw new StartupError(`Invalid settings:\n  ${problems.join('\n  ')}`);
  return data;
}

/** Validates environment variables. The section of an unconfigured gateway is `undefined`. */
export function loadSettings(environment) {
  const values = parseEnvironment(environment);
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL,
    processRole: values.PROCESS_ROLE,
    logLevel: values.LOG_LEVEL,
    mapDirectory: values.MAP_DIR,
    encryptionKeys: values.ENCRYPTION_KEYS,
    ticketSigningKeys: values.TICKET_SIGNING_KEYS,
    trustedProxies: values.TRUSTED_PROXIES,
    corsOrigin: values.CORS_ORIGIN,
    metricsHost: values.METRICS_HOST,
    metricsPort: values.METRICS_PORT,
    rateLimitPerAccount: values.RATE_LIMIT_PER_ACCOUNT,
    rateLimitPerAddress: values.RATE_LIMIT_PER_ADDRESS,
    maxQueuedQueries: values.MAX_QUEUED_QUERIES,
    maxEventLoopDelayMs: values.MAX_EVENT_LOOP_DELAY_MS,
    signInReturnUrl: values.SIGN_IN_RETURN_URL ?? `${values.PUBLIC_URL}/app/sign-in-return`,
    iosBundleId: values.IOS_BUNDLE_ID,
    appleTeamId: values.APPLE_TEAM_ID,
    android: values.ANDROID_PACKAGE && {
      packageName: values.ANDROID_PACKAGE,
      certificateFingerprints: values.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
    google: values.GOOGLE_CLIENT_ID && {
      issuer: values.GOOGLE_ISSUER,
      clientId: values.GOOGLE_CLIENT_ID,
      clientSecret: values.GOOGLE_CLIENT_SECRET,
    },
    apple: values.APPLE_SERVICES_ID && {
      issuer: values.APPLE_ISSUER,
      clientId: values.APPLE_SERVICES_ID,
      bundleId: values.IOS_BUNDLE_ID,
      teamId: values.APPLE_TEAM_ID,
      keyId: values.APPLE_KEY_ID,
      privateKey: values.APPLE_PRIVATE_KEY,
    },
    payment: values.PAYMENT_URL && {
      url: values.PAYMENT_URL,
      posKey: values.PAYMENT_POS_KEY,
      payee: values.PAYMENT_PAYEE,
    },
    weather: values.WEATHER_URL && { url: values.WEATHER_URL, contact: values.WEATHER_CONTACT },
    rates: values.RATES_URL && { url: values.RATES_URL },
    transport: values.TRANSPORT_URL && {
      url: values.TRANSPORT_URL,
      apiKey: values.TRANSPORT_API_KEY,
    },
    push: values.PUSH_RELAY_URL && { url: values.PUSH_RELAY_URL, bundleId: values.IOS_BUNDLE_ID },
  };
}
