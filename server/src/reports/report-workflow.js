import { canReopenReport, getNextStatuses, isReportOpen } from '@kapualj/domain/reports';
import { sql } from '../database/sql.js';
import { ApiError, assertFound, createFieldError } from '../http/api-error.js';
import { notifyStatusChange } from './status-notifications.js';

const MERGE_NOTE = 'Ezt a hibát más is bejelentette, ezért a bejelentéseket együtt intézzük.';

const findReport = (transaction, id) =>
  transaction.queryRow(sql`SELECT * FROM reports WHERE id = ${id}`);

/**
 * Runs `changeReport(transaction, report)` under one lock for the whole workflow. Changes are rare
 * and can span merged reports, and a single lock rules out both deadlocks and merge cycles.
 */
const runWorkflowStep = ({ database }, id, changeReport) =>
  database.runInTransaction(async (transaction) => {
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('report_workflow'))`);
    await changeReport(transaction, assertFound(await findReport(transaction, id), 'report'));
  });

const detachDuplicate = (transaction, { id }) =>
  transaction.execute(sql`UPDATE reports SET merged_into_id = NULL WHERE id = ${id}`);

/** Moves a report and its duplicates to `change.status`. The note goes to that report alone. */
async function applyStatus(transaction, context, id, change) {
  const { status, note, authorName = null } = change;
  const now = context.clock.now();
  const isOpen = isReportOpen(status);
  const reports = await transaction.queryRows(sql`
    WITH changed AS (
      UPDATE reports SET status = ${status}, closed_at = ${isOpen ? null : now},
        is_reopened = is_reopened AND ${isOpen}
      WHERE id = ${id} OR (merged_into_id = ${id} AND status <> ${status})
      RETURNING id, user_id, category, reference_number
    ), entries AS (
      INSERT INTO report_status_entries (report_id, status, note, author_name, created_at)
      SELECT id, ${status}, CASE WHEN id = ${id} THEN ${note || null} END, ${authorName}, ${now}
      FROM changed)
    SELECT * FROM changed ORDER BY id <> ${id}`);
  await notifyStatusChange(transaction, context, reports, change);
}

/** `change` is `{status, note, authorName}`. */
export const changeReportStatus = (context, id, change) =>
  runWorkflowStep(context, id, async (transaction, { status, mergedIntoId }) => {
    if (mergedIntoId) {
      throw new ApiError(409, 'report_merged', `The status follows report ${mergedIntoId}`);
    }
    if (!getNextStatuses(status).includes(change.status)) {
      throw new ApiError(409, 'status_unchanged', `status is already ${status}`);
    }
    await applyStatus(transaction, context, id, change);
  });

/** The reporter says that a resolved fault is still there. A duplicate returns on its own. */
export const reopenReport = (context, userId, id, note) =>
  runWorkflowStep(context, id, async (transaction, report) => {
    assertFound(report.userId === userId, 'report');
    if (report.isReopened) return;
    if (!canReopenReport(report.status)) {
      throw new ApiError(409, 'report_not_resolved', `status is ${report.status}, not resolved`);
    }
    await transaction.execute(
      sql`UPDATE reports SET is_reopened = true, merged_into_id = NULL WHERE id = ${id}`,
    );
    await applyStatus(transaction, context, id, { status: 'submitted', note, actorUserId: userId });
  });

/** Makes a report, and its own duplicates, follow the status of `targetId`. */
export const mergeReport = (context, id, { targetId, authorName }) =>
  runWorkflowStep(context, id, async (transaction, report) => {
    const target = await findReport(transaction, targetId);
    const rootId = target?.mergedIntoId ?? target?.id;
    if (!target || rootId === id || targetId === id) {
      const message = 'expected another report that is not merged into this one';
      throw createFieldError('targetId', message, 'invalid_merge_target');
    }
    if (report.status !== target.status) {
      if (!getNextStatuses(report.status).includes(target.status)) {
        const detail = `status ${report.status} cannot return to that of targetId, ${target.status}`;
        throw new ApiError(409, 'merge_target_not_accepted', detail);
      }
      const change = { status: target.status, note: MERGE_NOTE, authorName };
      await applyStatus(transaction, context, id, change);
    }
    await transaction.execute(
      sql`UPDATE reports SET merged_into_id = ${rootId} WHERE id = ${id} OR merged_into_id = ${id}`,
    );
  });

export const unmergeReport = (context, id) => runWorkflowStep(context, id, detachDuplicate);
