import { formatInstant } from '@kapualj/domain/format';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DailyCard } from '../../components/home/DailyCard';
import { HomeShortcuts } from '../../components/home/HomeShortcuts';
import { FeedChips } from '../../components/news/FeedChips';
import { NewsCard } from '../../components/news/NewsCard';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { SurveyPrompt } from '../../components/surveys/SurveyPrompt';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListScreen } from '../../components/ui/ListScreen';
import { Skeleton } from '../../components/ui/Skeleton';
import { useSettings } from '../../context/SettingsContext';
import { useCachedResource } from '../../hooks/useCachedResource';
import { useConfig } from '../../hooks/useConfig';
import { useNewsFeed } from '../../hooks/useNewsFeed';
import { useNow } from '../../hooks/useNow';
import { DAILY_INFO } from '../../services/api-resources';

const WORDMARK_ACCENT_INDEX = 'Kapu'.length;

export default function HomeScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const { topics } = useSettings().settings;
  const [feedName, setFeedName] = useState('personal');
  const config = useConfig();
  const daily = useCachedResource(DAILY_INFO.path, DAILY_INFO);
  const feed = useNewsFeed(feedName);
  // Read from one feed, so that the banner stays in place while another feed loads.
  const pinnedItem = useNewsFeed('personal').data?.pinnedItem;
  const isFiltered = feedName === 'announcements' || (feedName === 'personal' && topics.length > 0);
  const refreshHome = () => Promise.all([feed.refresh(), daily.refresh(), config.refresh()]);

  return (
    <ListScreen
      eyebrow={[config.data?.district.name, formatInstant(now, 'MMMM d., EEEE')]
        .filter(Boolean)
        .join(' · ')}
      title={t('home.title')}
      accentIndex={WORDMARK_ACCENT_INDEX}
      actions={<NotificationBell />}
      resource={{ ...feed, refresh: refreshHome }}
      renderItem={(item) => <NewsCard item={item} />}
      empty={
        <EmptyState
          icon="newspaper"
          title={t('news.empty.title')}
          message={t('news.empty.message')}
        />
      }
      listFooter={
        isFiltered &&
        feed.data &&
        !feed.hasMore && (
          <Button
            variant="secondary"
            label={t('news.showAll')}
            onPress={() => setFeedName('all')}
          />
        )
      }
    >
      {daily.isLoading ? (
        <Skeleton count={1} height={124} />
      ) : (
        <DailyCard daily={daily.data} now={now} />
      )}
      {config.isLoading ? (
        <Skeleton count={1} height={84} />
      ) : (
        <HomeShortcuts config={config.data} />
      )}
      {pinnedItem && (
        <Banner
          tone="accent"
          icon="megaphone"
          label={t('news.pinned', { title: pinnedItem.title })}
          message={pinnedItem.title}
          onPress={() => router.navigate(`/news/${pinnedItem.id}`)}
        />
      )}
      <SurveyPrompt />
      <FeedChips feedName={feedName} onChange={setFeedName} />
    </ListScreen>
  );
}
