import { z } from 'zod';

const IOS = 1;
const ANDROID = 2;
const PLATFORM_NAMES = { [IOS]: 'ios', [ANDROID]: 'android' };

const commonFields = {
  notif_id: z.string(),
  tokens: z.array(z.string().min(1)).min(1).max(500),
  title: z.string(),
  message: z.string(),
  data: z.object({ body: z.looseObject({}) }),
};
const notificationSchema = z
  .discriminatedUnion('platform', [
    z.object({ ...commonFields, platform: z.literal(IOS), topic: z.string() }),
    z.object({ ...commonFields, platform: z.literal(ANDROID), topic: z.never().optional() }),
  ])
  .refine(
    ({ title, message, data }) => Buffer.byteLength(JSON.stringify([title, message, data])) < 4000,
  );
const requestSchema = z.object({ notifications: z.array(notificationSchema).min(1).max(100) });

/** A gorush relay in synchronous mode. It also refuses what APNs or FCM would mishandle. */
export function createPushMock({ getBaseUrl }) {
  const messages = [];
  const errorsByToken = new Map();
  const disabledPlatforms = new Set();

  function deliverNotifications(notifications) {
    const logs = [];
    let counts = 0;
    for (const {
      notif_id,
      platform: platformCode,
      tokens,
      title,
      message,
      data,
    } of notifications) {
      const platform = PLATFORM_NAMES[platformCode];
      if (disabledPlatforms.has(platform)) continue;
      for (const token of tokens) {
        counts += 1;
        const error = errorsByToken.get(token);
        if (error) logs.push({ type: 'failed-push', notif_id, platform, token, message, error });
        else messages.push({ token, title, body: message, data: data.body });
      }
    }
    return { success: 'ok', counts, logs };
  }

  return {
    messages,
    /** Set a provider's error text for a token to make its deliveries fail. */
    errorsByToken,
    disabledPlatforms,
    getEnvironment: () => ({ PUSH_RELAY_URL: getBaseUrl() }),
    registerRoutes(app) {
      app.post('/api/push', async ({ body }, reply) => {
        const { data, error } = requestSchema.safeParse(body);
        if (error) return reply.code(400).send({ code: 400, message: z.prettifyError(error) });
        return deliverNotifications(data.notifications);
      });
    },
    registerControlRoutes(app) {
      app.get('/push-messages', async ({ query }) => ({
        items: messages.filter(({ token }) => !query.token || token === query.token),
      }));
    },
  };
}
