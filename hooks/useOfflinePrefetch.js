import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useSettings } from '../context/SettingsContext';
import { prefetchPublicData, prefetchUserData } from '../services/prefetch';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';
import { NEWS_FEED_NAMES, getNewsFeedPath } from './useNewsFeed';

// Leaves the connection to the first screen and its images.
const PREFETCH_DELAY_MS = 3000;

/** Saves offline copies shortly after the app comes to the foreground, unless data saver is on. */
export function useOfflinePrefetch() {
  const services = useServices();
  const { user, isSignedIn } = useSession();
  const { topics, dataSaver } = useSettings().settings;
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const isEnabled = isOnline && isAppActive && !dataSaver;

  const prefetchData = useEffectEvent(() => {
    const feedPaths = NEWS_FEED_NAMES.map((feedName) => getNewsFeedPath(feedName, topics));
    prefetchPublicData(services, feedPaths);
    if (isSignedIn) prefetchUserData(services, user?.id);
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setInterval(() => {
      if (services.resources.hasPendingRequests()) return;
      clearInterval(timer);
      prefetchData();
    }, PREFETCH_DELAY_MS);
    return () => clearInterval(timer);
  }, [services, isEnabled, isSignedIn]);
}
