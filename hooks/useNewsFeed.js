import { newsFeedSchema } from '@kapualj/domain/news';
import { useSettings } from '../context/SettingsContext';
import { buildPath } from '../utils/build-path';
import { usePagedResource } from './usePagedResource';

export const NEWS_FEED_NAMES = ['personal', 'announcements', 'all'];

export function getNewsFeedPath(feedName, topics) {
  if (feedName === 'announcements') return '/news?type=announcement';
  // Sorted, so that everyone who follows the same topics shares one cached response.
  return feedName === 'personal' ? buildPath('/news', { topics: [...topics].sort() }) : '/news';
}

export function useNewsFeed(feedName) {
  const { topics } = useSettings().settings;
  return usePagedResource(getNewsFeedPath(feedName, topics), { schema: newsFeedSchema });
}
