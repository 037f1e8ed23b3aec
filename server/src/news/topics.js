import { NEWS_TYPES } from '@kapualj/domain/news';
import { normalizeSearchText } from '@kapualj/domain/search-text';
import { MAX_TOPIC_COUNT } from '@kapualj/domain/users';
import { buildSearchCondition, sql } from '../database/sql.js';
import { updateVersionedRow } from '../database/versioned-update.js';
import { ApiError, assertFound, createFieldError } from '../http/api-error.js';

const MAX_ID_LENGTH = 60;

const { compare: compareNames } = new Intl.Collator('hu');

const toTopic = (row) => ({ ...row, isBuiltIn: NEWS_TYPES.includes(row.id) });

const createSlug = (name) =>
  (normalizeSearchText(name).match(/[a-z0-9]+/g) ?? []).join('-').slice(0, MAX_ID_LENGTH);

/** All topics in one page: the built-in ones, then the district's, each in alphabetical order. */
export async function listTopics({ database }, query) {
  const rows = await database.queryRows(sql`
    SELECT * FROM topics WHERE ${buildSearchCondition(sql`normalize_search_text(name)`, query)}`);
  const items = rows
    .map(toTopic)
    .sort(
      (first, second) =>
        second.isBuiltIn - first.isBuiltIn || compareNames(first.name, second.name),
    );
  return { items, nextCursor: null };
}

export const getTopic = async ({ database }, id) =>
  toTopic(
    assertFound(await database.queryRow(sql`SELECT * FROM topics WHERE id = ${id}`), 'topic'),
  );

export async function createTopic({ database }, { name, id = createSlug(name) }) {
  if (!id) throw createFieldError('name', 'letter_or_digit_required');
  // A user must be able to follow every topic.
  if ((await database.execute(sql`SELECT FROM topics`)) >= MAX_TOPIC_COUNT) {
    throw new ApiError(409, 'too_many_topics', `The limit is ${MAX_TOPIC_COUNT} topics`);
  }
  const row = await database.queryRow(sql`
    INSERT INTO topics (id, name) VALUES (${id}, ${name}) ON CONFLICT DO NOTHING RETURNING *`);
  if (!row) throw new ApiError(409, 'topic_exists', `A topic with id ${id} exists`);
  return toTopic(row);
}

export const renameTopic = async ({ database }, id, { name, version }) =>
  toTopic(await updateVersionedRow(database, 'topics', { id, version }, { name }));

/** Deletes a topic and removes it from its news items and followers. */
export async function deleteTopic({ database }, id) {
  if (NEWS_TYPES.includes(id)) {
    throw new ApiError(409, 'topic_built_in', `The topic ${id} is a news type`);
  }
  await database.runInTransaction(async (transaction) => {
    assertFound(await transaction.execute(sql`DELETE FROM topics WHERE id = ${id}`), 'topic');
    for (const table of [sql`news`, sql`users`]) {
      await transaction.execute(sql`
        UPDATE ${table} SET topics = array_remove(topics, ${id}) WHERE ${id} = ANY(topics)`);
    }
  });
}

/** Refuses unknown `ids`, and keeps the others from being deleted until `transaction` ends. */
export async function lockTopics(transaction, ids) {
  const rows = await transaction.queryRows(
    sql`SELECT id FROM topics WHERE id = ANY(${ids}) FOR KEY SHARE`,
  );
  if (rows.length < ids.length) throw createFieldError('topics', 'unknown_topic');
}
