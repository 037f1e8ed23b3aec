import { z } from 'zod';
import { GatewayError, parseGatewayJson, sendGatewayRequest } from './gateway-request.js';

const GATEWAY = 'push';
// In synchronous mode, gorush answers only after APNs and FCM have.
const TIMEOUT_MS = 30_000;
// With four bytes per character, the text stays inside the 4,096 bytes of an APNs payload.
const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 400;
// BadDeviceToken is left out: a relay set to the wrong APNs environment reports it for every token.
const DEAD_TOKEN_ERROR =
  /Unregistered|Requested entity was not found|NotRegistered|not a valid FCM registration token/;

const responseSchema = z.object({
  counts: z.int(),
  logs: z.array(z.object({ notif_id: z.string(), error: z.string() })).nullish(),
});

function truncateText(text, maxLength) {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

/** The client of a self-hosted gorush relay. */
export function createPushGateway({ url, bundleId }) {
  const fieldsByPlatform = {
    ios: { platform: 1, topic: bundleId, push_type: 'alert', sound: 'default' },
    // A `topic` here would broadcast the message to an FCM topic.
    android: {
      platform: 2,
      priority: 'high',
      android: { notification: { channel_id: 'default' } },
    },
  };

  return {
    maxBatchSize: 100,

    /**
     * Sends `{id, token, title, body, data}` messages to devices of one `platform`. Resolves to the
     * failures, as `{id, isTokenDead}`.
     */
    async sendMessages(platform, messages) {
      const notifications = messages.map(({ id, token, title, body, data }) => ({
        ...fieldsByPlatform[platform],
        notif_id: String(id),
        tokens: [token],
        title: truncateText(title, MAX_TITLE_LENGTH),
        message: truncateText(body, MAX_BODY_LENGTH),
        // expo-notifications reads the app's data from `data.body`.
        data: { body: data },
      }));
      const response = await sendGatewayRequest(GATEWAY, `${url}/api/push`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications }),
        timeoutMs: TIMEOUT_MS,
      });
      const { counts, logs } = parseGatewayJson(GATEWAY, response, responseSchema);
      if (counts === 0) throw new GatewayError(GATEWAY, `the relay has ${platform} disabled`);
      return (logs ?? []).map(({ notif_id: id, error }) => ({
        id: Number(id),
        isTokenDead: DEAD_TOKEN_ERROR.test(error),
      }));
    },
  };
}
