import { sql } from '../database/sql.js';
import { createExcerpt } from '../html/plain-text.js';
import {
  createNotifications,
  withdrawNotifications,
} from '../notifications/create-notifications.js';
import { buildPublishedCondition } from './news-rows.js';

const getMessageKey = (id) => `news:${id}`;

/** Marks and notifies in one transaction, so an item's message goes out exactly once. */
const notifyFollowers = (context) =>
  context.database.runInTransaction(async (transaction) => {
    const now = context.clock.now();
    const items = await transaction.queryRows(sql`
      UPDATE news SET push_sent_at = ${now}
      WHERE is_push_requested AND push_sent_at IS NULL AND ${buildPublishedCondition(now)}
      RETURNING id, title, body, topics || type AS topic_ids`);
    for (const { id, title, body, topicIds } of items) {
      await createNotifications(transaction, context, {
        recipients: sql`SELECT id FROM users WHERE topics && ${topicIds}::text[]`,
        kind: 'news',
        title,
        body: createExcerpt(body) || title,
        url: `/news/${id}`,
        deduplicationKey: getMessageKey(id),
      });
    }
  });

export const withdrawNewsMessage = (transaction, { id, pushSentAt }) =>
  withdrawNotifications(transaction, getMessageKey(id), pushSentAt);

export const notifyFollowersTask = {
  name: 'notify_news_followers',
  cron: '* * * * *',
  run: notifyFollowers,
};
