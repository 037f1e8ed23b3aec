import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NEWS_FEED_NAMES } from '../../hooks/useNewsFeed';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

export function FeedChips({ feedName, onChange }) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {NEWS_FEED_NAMES.map((name) => (
        <Chip
          key={name}
          isFlexible
          label={t(`news.feeds.${name}`)}
          isSelected={name === feedName}
          onPress={() => onChange(name)}
        />
      ))}
      <Chip
        icon="options-outline"
        aria-label={t('news.topics.open')}
        onPress={() => router.navigate('/topics')}
      />
      <Chip
        icon="search"
        aria-label={t('news.search.label')}
        onPress={() => router.navigate('/news/search')}
      />
    </ChipRow>
  );
}
