import { sql } from '../database/sql.js';
import { ARTICLE_COLUMNS, buildPublishedCondition, toArticle } from './news-rows.js';

/** The published items among `ids`, newest first, with their bodies. */
export async function findPublishedArticles({ database, settings, clock }, ids) {
  const rows = await database.queryRows(sql`
    SELECT ${ARTICLE_COLUMNS}, ARRAY(
      SELECT name FROM topics topic WHERE topic.id = ANY(news.type || news.topics)
      ORDER BY array_position(news.type || news.topics, topic.id)) AS topic_names
    FROM news WHERE id = ANY(${ids}) AND ${buildPublishedCondition(clock.now())}
    ORDER BY published_at DESC, id DESC`);
  return rows.map((row) => toArticle(settings, row));
}
