import { randomUUID } from 'node:crypto';
import { REPORT_CATEGORY_LABELS, REPORT_STATUS_LABELS } from '@kapualj/domain/reports';
import { sql } from '../database/sql.js';
import { createNotifications } from '../notifications/create-notifications.js';

const TITLES = {
  submitted: 'A bejelentést újra megvizsgáljuk',
  accepted: 'A bejelentést befogadtuk',
  in_progress: 'Dolgozunk a bejelentett hibán',
  resolved: 'A bejelentett hibát megoldottuk',
  rejected: 'A bejelentést elutasítottuk',
};

/**
 * Tells the reporters and followers of `reports` about one change to `status`, once per user and
 * not the user who caused it. A lock screen shows the text, so it holds no description or note.
 */
export async function notifyStatusChange(transaction, context, reports, { status, actorUserId }) {
  const message = { kind: 'report', title: TITLES[status], deduplicationKey: randomUUID() };
  const sendMessage = ({ id, category }, recipients, subject) =>
    createNotifications(transaction, context, {
      ...message,
      recipients,
      body: `${subject} (${REPORT_CATEGORY_LABELS[category]}): ${REPORT_STATUS_LABELS[status]}`,
      url: `/reports/${id}`,
    });
  for (const report of reports.filter(({ userId }) => userId && userId !== actorUserId)) {
    await sendMessage(report, [report.userId], `${report.referenceNumber}. számú bejelentés`);
  }
  for (const report of reports) {
    const followers = sql`SELECT user_id FROM report_followers WHERE report_id = ${report.id}`;
    await sendMessage(report, followers, 'Követett bejelentés');
  }
}
