import { getSuccessBody } from '@kapualj/dev/testing/http-client';
import { createTestNewsItem } from '@kapualj/dev/testing/news';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { NEWS_TYPES } from '@kapualj/domain/news';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { sql } from '../database/sql.js';
import { createTopic } from './topics.js';

const DISTRICT_TOPICS = ['sport', 'kultura', 'csalad'];
const backend = setUpBackend({ startTime: '2027-03-12T10:00:00Z' });
const storedItems = [];

async function listFeedIds(query) {
  const page = await getSuccessBody(backend.guest.get(`/news?${new URLSearchParams(query)}`));
  const laterIds = page.nextCursor ? await listFeedIds({ ...query, cursor: page.nextCursor }) : [];
  return [...page.items.map(({ id }) => id), ...laterIds];
}

beforeAll(async () => {
  for (const name of DISTRICT_TOPICS) await createTopic(backend.context, { name });
  const inputs = fc.record({
    title: fc.constantFrom('Új játszótér', 'Fogadóóra'),
    type: fc.constantFrom(...NEWS_TYPES),
    topics: fc.subarray(DISTRICT_TOPICS),
    isDraft: fc.constantFrom(false, false, false, true),
    // Few distinct instants, so that pages end inside a tie. The last one is in the future.
    publishedAt: fc
      .constantFrom('01', '05', '10', '11', '13')
      .map((day) => `2027-03-${day}T08:00:00Z`),
  });
  for (const input of fc.sample(inputs, 40))
    storedItems.push(await createTestNewsItem(backend, input));
});

describe('GET /news', () => {
  it('pages through the matching items, newest first, then the remaining announcements', async () => {
    const queries = fc.record({
      topics: fc.subarray([...NEWS_TYPES, ...DISTRICT_TOPICS, 'unknown'], { maxLength: 3 }),
      type: fc.constantFrom('', '', '', 'announcement', 'news'),
      q: fc.constantFrom('', '', 'JATSZO'),
      limit: fc.integer({ min: 2, max: 10 }),
    });
    const getSortKey = ({ publishedAt, id }) => publishedAt + id;
    await fc.assert(
      fc.asyncProperty(queries, async (query) => {
        const { topics, type, q } = query;
        const items = storedItems
          .filter((item) => item.status === 'published' && (!type || item.type === type))
          .filter((item) => !q || item.title === 'Új játszótér')
          .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
        const isMatch = (item) =>
          topics.length === 0 || [item.type, ...item.topics].some((id) => topics.includes(id));
        const expected = [
          ...items.filter(isMatch),
          ...items.filter((item) => !isMatch(item) && item.type === 'announcement'),
        ];
        expect(await listFeedIds(query)).toEqual(expected.map(({ id }) => id));
      }),
      { numRuns: 60 },
    );
  });

  it('searches the text of the body, not its markup, and ignores punctuation', async () => {
    const { id } = await createTestNewsItem(backend, {
      body: '<p>A <strong>Műve</strong>lődési Ház 100%-ban kész.</p>',
    });
    for (const q of ['muvelodesi', '„HÁZ”,  mű', '100%'])
      expect(await listFeedIds({ q })).toEqual([id]);
    for (const q of ['strong', '%', 'h_z', "' OR 1=1 --"])
      expect(await listFeedIds({ q })).toEqual([]);
  });

  it('finds a rare word behind more newer items than the search window holds', async () => {
    const { id } = await createTestNewsItem(backend, {
      title: 'Jégpálya',
      publishedAt: '2020-01-01T00:00:00Z',
    });
    await backend.database.execute(sql`
      INSERT INTO news (title, body, type, search_text, published_at, created_at)
      SELECT 'Hír', '', 'news', 'hir', '2021-01-01', '2021-01-01' FROM generate_series(1, 1100)`);
    expect(await listFeedIds({ q: 'jegpalya' })).toEqual([id]);
  });

  it.each(['cursor=abc', 'limit=101', 'type=other', 'topics=Rossz%20téma'])(
    'refuses %s and names the parameter',
    async (query) => {
      const { status, body } = await backend.guest.get(`/news?${query}`);
      expect([status, body.errors[0].field]).toEqual([
        400,
        expect.stringContaining(query.split('=')[0]),
      ]);
    },
  );
});

it('serves a batch of articles that equals their single responses and skips unpublished ones', async () => {
  const items = ['published', 'draft', 'scheduled'].map((status) =>
    storedItems.find((item) => item.status === status),
  );
  const { body } = await backend.guest.get(`/news/articles?ids=${items.map(({ id }) => id)}`);
  const responses = await Promise.all(items.map(({ id }) => backend.guest.get(`/news/${id}`)));
  expect(responses.map(({ status }) => status)).toEqual([200, 404, 404]);
  expect(body.items).toEqual([responses[0].body]);
});
