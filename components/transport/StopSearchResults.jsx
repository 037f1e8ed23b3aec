import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStopSearch } from '../../hooks/useTransport';
import { announceMessage } from '../../utils/accessibility';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ResourceView } from '../ui/ResourceView';
import { Text } from '../ui/Text';
import { openStop } from './open-stop';
import { RouteBadgeRow } from './RouteBadge';

export function StopSearchResults({ query }) {
  const { t } = useTranslation();
  const results = useStopSearch(query);
  const count = results.data?.items.length;

  useEffect(() => {
    if (count !== undefined) announceMessage(t('transport.search.resultCount', { count }));
  }, [count, t]);

  if (count === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('transport.search.emptyTitle')}
        message={t('transport.search.emptyMessage')}
      />
    );
  }
  return (
    <ResourceView resource={results} feature="transport">
      {({ items }) =>
        items.map((stop) => (
          <Card key={stop.id} className="gap-2" onPress={() => openStop(stop)}>
            <Text variant="label">{stop.name}</Text>
            <RouteBadgeRow routes={stop.routes} />
          </Card>
        ))
      }
    </ResourceView>
  );
}
