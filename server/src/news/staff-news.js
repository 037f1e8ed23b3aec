import { createPage, decodeCursor } from '../database/pagination.js';
import { buildInsertValues, sql } from '../database/sql.js';
import { updateVersionedRow } from '../database/versioned-update.js';
import { sanitizeRichText } from '../html/rich-text.js';
import { assertFound } from '../http/api-error.js';
import { resolveImageId } from '../images/image-store.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import { selectNewestRows } from './newest-rows.js';
import { SUMMARY_COLUMNS, buildPublishedCondition, toArticle, toSummary } from './news-rows.js';
import { createSearchText } from './news-search.js';
import { notifyFollowersTask, withdrawNewsMessage } from './notify-followers.js';
import { lockTopics } from './topics.js';

function getStatus({ isDraft, publishedAt }, now) {
  if (isDraft) return 'draft';
  return new Date(publishedAt) > now ? 'scheduled' : 'published';
}

const toStaffItem = ({ settings, clock }, row) => ({
  ...toArticle(settings, row),
  status: getStatus(row, clock.now()),
});

export async function listStaffNews({ database, settings, clock }, query) {
  const { q, type, status, cursor, limit } = query;
  const now = clock.now();
  const conditionsByStatus = {
    draft: sql`is_draft`,
    scheduled: sql`NOT is_draft AND published_at > ${now}`,
    published: buildPublishedCondition(now),
  };
  const rows = await selectNewestRows(database, {
    columns: sql`${SUMMARY_COLUMNS}, is_draft, is_pinned, is_push_requested, push_sent_at,
      version, created_at`,
    sortColumn: sql`coalesce(published_at, created_at)`,
    conditions: [type && sql`type = ${type}`, conditionsByStatus[status]],
    cursorKey: decodeCursor(cursor),
    q,
    rowCount: limit + 1,
  });
  return createPage(
    rows.map((row) => ({ ...toSummary(settings, row), status: getStatus(row, now) })),
    limit,
    ({ publishedAt, createdAt, id }) => [publishedAt ?? createdAt, id],
  );
}

export async function getStaffNewsItem(context, id) {
  const row = await context.database.queryRow(sql`SELECT * FROM news WHERE id = ${id}`);
  return toStaffItem(context, assertFound(row, 'news item'));
}

async function toColumnValues(context, input) {
  const { title, type, isDraft, isPinned, isPushRequested, roadClosure } = input;
  const body = sanitizeRichText(context.settings, input.body);
  return {
    title,
    body,
    type,
    topics: [...new Set(input.topics)],
    imageId: await resolveImageId(context, input.imageUrl),
    imageAlt: input.imageAlt ?? '',
    publishedAt: input.publishedAt ?? (isDraft ? null : context.clock.now()),
    isDraft,
    isPinned,
    isPushRequested,
    closureLine: roadClosure ? JSON.stringify(roadClosure.line) : null,
    closureStartsAt: roadClosure ? new Date(roadClosure.startsAt) : null,
    closureEndsAt: roadClosure ? new Date(roadClosure.endsAt) : null,
    searchText: createSearchText({ title, body }),
  };
}

async function saveNewsItem(context, input, writeRow) {
  const values = await toColumnValues(context, input);
  const row = await context.database.runInTransaction(async (transaction) => {
    await lockTopics(transaction, values.topics);
    if (input.isPushRequested) await enqueueJob(transaction, notifyFollowersTask.name);
    const savedRow = await writeRow(transaction, values);
    if (getStatus(savedRow, context.clock.now()) !== 'published')
      await withdrawNewsMessage(transaction, savedRow);
    return savedRow;
  });
  return toStaffItem(context, row);
}

export const createNewsItem = (context, input) =>
  saveNewsItem(context, input, (transaction, values) => {
    const row = { ...values, createdAt: context.clock.now() };
    return transaction.queryRow(sql`INSERT INTO news ${buildInsertValues(row)} RETURNING *`);
  });

export const updateNewsItem = (context, id, input) =>
  saveNewsItem(context, input, (transaction, values) =>
    updateVersionedRow(transaction, 'news', { id, version: input.version }, values),
  );

export const deleteNewsItem = ({ database }, id) =>
  database.runInTransaction(async (transaction) => {
    const row = await transaction.queryRow(
      sql`DELETE FROM news WHERE id = ${id} RETURNING id, push_sent_at`,
    );
    await withdrawNewsMessage(transaction, assertFound(row, 'news item'));
  });
