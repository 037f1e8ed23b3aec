import { idSchema, instantSchema } from '@kapualj/domain/common-schemas';
import { NEWS_TYPES } from '@kapualj/domain/news';
import { z } from 'zod';
import { createPage, decodeCursor } from '../database/pagination.js';
import { joinConditions, sql } from '../database/sql.js';
import { selectNewestRows } from './newest-rows.js';
import { SUMMARY_COLUMNS, buildPublishedCondition, toSummary } from './news-rows.js';

// The last member tells whether the page ended among the announcements that follow the matches.
const cursorKeySchema = z.tuple([instantSchema, idSchema, z.boolean()]);

const selectPublished = (database, { now, type, q, rowCount }, cursorKey, condition) =>
  selectNewestRows(database, {
    columns: SUMMARY_COLUMNS,
    conditions: [buildPublishedCondition(now), type && sql`type = ${type}`, condition],
    cursorKey,
    q,
    rowCount,
  });

/** Merges one page of each topic's index, so a rare topic costs no more than a common one. */
function selectByTopics(database, { now, type, rowCount }, cursorKey, topics) {
  const types = type ? [type] : NEWS_TYPES;
  const filter = joinConditions([
    sql`topic_id = chosen_id AND type = chosen_type AND published_at <= ${now}`,
    cursorKey && sql`(published_at, news_id) < (${cursorKey[0]}, ${cursorKey[1]})`,
  ]);
  return database.queryRows(sql`
    SELECT ${SUMMARY_COLUMNS} FROM (
      SELECT DISTINCT published_at, news_id
      FROM unnest(${topics}::text[]) chosen_id, unnest(${types}::text[]) chosen_type, LATERAL (
        SELECT published_at, news_id FROM news_topics WHERE ${filter}
        ORDER BY published_at DESC, news_id DESC LIMIT ${rowCount}) topic_page
      ORDER BY published_at DESC, news_id DESC LIMIT ${rowCount}) page
    JOIN news ON id = news_id ORDER BY page.published_at DESC, news_id DESC`);
}

/** The items that match `topics`, newest first, then the remaining announcements. */
async function selectPersonalized(database, filter, cursorKey, topics) {
  const isMatch = sql`(topics || type) && ${topics}::text[]`;
  const isPastMatches = cursorKey?.[2];
  let matches = [];
  if (!isPastMatches) {
    matches = await (filter.q
      ? selectPublished(database, filter, cursorKey, isMatch)
      : selectByTopics(database, filter, cursorKey, topics));
  }
  if (matches.length === filter.rowCount || topics.includes('announcement')) return matches;
  const announcements = await selectPublished(
    database,
    { ...filter, rowCount: filter.rowCount - matches.length },
    isPastMatches && cursorKey,
    sql`type = 'announcement' AND NOT ${isMatch}`,
  );
  return [...matches, ...announcements.map((row) => ({ ...row, isPastMatches: true }))];
}

async function findPinnedItem({ database, settings }, now) {
  const [row] = await selectPublished(database, { now, rowCount: 1 }, null, sql`is_pinned`);
  return row ? toSummary(settings, row) : null;
}

export async function getFeedPage(context, now, { topics, type, q, cursor, limit }) {
  const { database, settings } = context;
  const cursorKey = decodeCursor(cursor, cursorKeySchema);
  const filter = { now, type, q, rowCount: limit + 1 };
  const [rows, pinnedItem] = await Promise.all([
    topics?.length
      ? selectPersonalized(database, filter, cursorKey, topics)
      : selectPublished(database, filter, cursorKey),
    cursor || q ? null : findPinnedItem(context, now),
  ]);
  const page = createPage(
    rows.map((row) => toSummary(settings, row)),
    limit,
    ({ publishedAt, id, isPastMatches = false }) => [publishedAt, id, isPastMatches],
  );
  return { ...page, pinnedItem };
}

/** When the next scheduled item appears, or `null`. */
export async function getNextPublicationTime({ database }, now) {
  const { publishedAt } = await database.queryRow(
    sql`SELECT min(published_at) AS published_at FROM news WHERE NOT is_draft AND published_at > ${now}`,
  );
  return publishedAt;
}
