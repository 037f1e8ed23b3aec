import { formatDate } from '@kapualj/domain/format';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../context/ThemeContext';
import { Badge } from '../ui/Badge';
import { MediaCard } from '../ui/MediaCard';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';
import { getNewsStyle } from './news-styles';

export function NewsCard({ item }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { type, tone, icon, gradient } = getNewsStyle(item.type);
  const typeName = t(`news.types.${type}`);
  const date = formatDate(item.publishedAt);
  return (
    <MediaCard
      testID="news-card"
      label={`${typeName}: ${item.title}, ${date}`}
      className={isLargeText ? '' : 'flex-row-reverse items-center'}
      contentClassName={`gap-[3px] p-3 ${isLargeText ? '' : 'flex-1'}`}
      media={
        <RemoteImage
          url={item.thumbnailUrl}
          cover={{ icon, gradient }}
          className={isLargeText ? 'h-24' : 'my-3 mr-3 h-[88px] w-[88px] rounded-2xl'}
        />
      }
      onPress={() => router.navigate(`/news/${item.id}`)}
    >
      <Badge label={typeName} tone={tone} />
      <Text variant="label">{item.title}</Text>
      <Text variant="caption">{date}</Text>
    </MediaCard>
  );
}
