import { formatDate } from '@kapualj/domain/format';
import { getLastOpenInstant } from '@kapualj/domain/surveys';
import { getEnabledFeatures } from '../config/district-settings.js';
import { sql } from '../database/sql.js';
import {
  createNotifications,
  withdrawNotifications,
} from '../notifications/create-notifications.js';
import { buildStatusCondition } from './survey-rows.js';

const getMessageKey = (id) => `survey:${id}`;

/** The mark and the messages commit together, so a republished survey is not announced again. */
async function announceOpenSurveys(context) {
  if (!(await getEnabledFeatures(context)).surveys) return;
  const now = context.clock.now();
  await context.database.runInTransaction(async (transaction) => {
    const surveys = await transaction.queryRows(sql`
      UPDATE surveys SET push_sent_at = ${now}
      WHERE is_push_requested AND push_sent_at IS NULL AND ${buildStatusCondition('open', now)}
      RETURNING id, title, closes_at`);
    for (const survey of surveys) {
      const lastDay = formatDate(getLastOpenInstant(survey));
      await createNotifications(transaction, context, {
        recipients: sql`SELECT id FROM users`,
        kind: 'survey',
        title: survey.title,
        body: `Új kérdőív várja a véleményét. Határidő: ${lastDay}`,
        url: `/surveys/${survey.id}`,
        deduplicationKey: getMessageKey(survey.id),
      });
    }
  });
}

export const withdrawSurveyMessage = (transaction, { id, pushSentAt }) =>
  withdrawNotifications(transaction, getMessageKey(id), pushSentAt);

export const announceSurveysTask = {
  name: 'announce_open_surveys',
  cron: '* * * * *',
  run: announceOpenSurveys,
};
