import { sql } from '../database/sql.js';
import { rebaseImageUrls } from '../html/rich-text.js';
import { getImageUrls } from '../images/image-store.js';

export const SUMMARY_COLUMNS = sql`id, title, type, topics, image_id, image_alt, news.published_at`;

export const ARTICLE_COLUMNS = sql`${SUMMARY_COLUMNS}, body,
  closure_line, closure_starts_at, closure_ends_at`;

export const buildPublishedCondition = (now) => sql`NOT is_draft AND news.published_at <= ${now}`;

export const toRoadClosure = ({ closureLine, closureStartsAt, closureEndsAt }) =>
  closureLine && { line: closureLine, startsAt: closureStartsAt, endsAt: closureEndsAt };

export const toSummary = (settings, row) => ({ ...row, ...getImageUrls(settings, row.imageId) });

export const toArticle = (settings, row) => ({
  ...toSummary(settings, row),
  body: rebaseImageUrls(settings, row.body),
  roadClosure: toRoadClosure(row),
});
