import { newsFeedSchema } from '@kapualj/domain/news';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewsCard } from '../../components/news/NewsCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListScreen } from '../../components/ui/ListScreen';
import { SearchField } from '../../components/ui/SearchField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedResource } from '../../hooks/usePagedResource';
import { announceMessage } from '../../utils/accessibility';
import { buildPath } from '../../utils/build-path';

export default function NewsSearchScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const results = usePagedResource(query ? buildPath('/news', { q: query }) : null, {
    schema: newsFeedSchema,
    isPersisted: false,
    keepPreviousData: true,
  });
  const firstPage = results.data;

  useEffect(() => {
    if (!firstPage) return;
    const key = firstPage.nextCursor ? 'news.search.minimumResultCount' : 'news.search.resultCount';
    announceMessage(t(key, { count: firstPage.items.length }));
  }, [firstPage, t]);

  return (
    <ListScreen
      eyebrow={t('news.detail.eyebrow')}
      title={t('news.search.title')}
      resource={query ? results : undefined}
      renderItem={(item) => <NewsCard item={item} />}
      empty={
        <EmptyState
          icon="search"
          title={t(query ? 'news.search.emptyTitle' : 'news.search.promptTitle')}
          message={t(query ? 'news.search.emptyMessage' : 'news.search.promptMessage')}
        />
      }
      toolbar={
        <SearchField autoFocus label={t('news.search.label')} value={text} onChangeText={setText} />
      }
    />
  );
}
