import { newsInputSchema } from '@kapualj/domain/news';
import { createNewsItem } from '@kapualj/server/news/staff-news';
import { createTopic } from '@kapualj/server/news/topics';
import { storeCoverArt } from './cover-art.js';
import { SAMPLE_TOPICS, createSampleNews } from './news-items/index.js';

// On district VIII's map, the closures move to streets that exist there.
const REAL_STREET_NAMES = { Hársfa: 'Horánszky', Malom: 'Mária' };

const toRealStreetNames = (text) =>
  text.replace(/(Hársfa|Malom)(?= utc)/g, (name) => REAL_STREET_NAMES[name]);

export async function seedNews(context, { realDataDirectory }) {
  for (const topic of SAMPLE_TOPICS) await createTopic(context, topic);
  const items = createSampleNews(context.clock.now(), {
    streets: context.districtMap.streets,
    adaptText: realDataDirectory ? toRealStreetNames : undefined,
  });
  const covers = await Promise.all(items.map(({ cover }) => storeCoverArt(context, ...cover)));
  for (const [index, item] of items.entries()) {
    await createNewsItem(context, newsInputSchema.parse({ ...item, ...covers[index] }));
  }
}
