import { newsItemSchema } from '@kapualj/domain/news';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getNewsStyle } from '../../components/news/news-styles';
import { NewsArticle } from '../../components/news/NewsArticle';
import { RemoteImage } from '../../components/ui/RemoteImage';
import { ResourceView } from '../../components/ui/ResourceView';
import { Screen } from '../../components/ui/Screen';
import { ShareButton } from '../../components/ui/ShareButton';
import { useCachedResource } from '../../hooks/useCachedResource';

export default function NewsDetailScreen() {
  const { t } = useTranslation();
  const id = encodeURIComponent(useLocalSearchParams().id);
  const resource = useCachedResource(`/news/${id}`, { schema: newsItemSchema });
  const item = resource.data;
  const { icon, gradient } = getNewsStyle(item?.type);

  return (
    <Screen
      eyebrow={t('news.detail.eyebrow')}
      title={t('news.detail.title')}
      resource={resource}
      hero={
        item && (
          <RemoteImage
            url={item.imageUrl}
            alt={item.imageAlt}
            cover={{ icon, gradient, iconSize: 72 }}
            className="h-56"
          />
        )
      }
      actions={item && <ShareButton title={item.title} path={`/hirek/${id}`} />}
    >
      <ResourceView resource={resource}>{(data) => <NewsArticle item={data} />}</ResourceView>
    </Screen>
  );
}
