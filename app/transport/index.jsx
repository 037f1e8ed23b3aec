import { MIN_STOP_QUERY_LENGTH } from '@kapualj/domain/transport';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NationalServiceShortcuts } from '../../components/transport/NationalServiceShortcuts';
import { StopOverview } from '../../components/transport/StopOverview';
import { StopSearchResults } from '../../components/transport/StopSearchResults';
import { TransportAttribution } from '../../components/transport/TransportAttribution';
import { EmptyState } from '../../components/ui/EmptyState';
import { ResourceView } from '../../components/ui/ResourceView';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { useConfig } from '../../hooks/useConfig';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useNow } from '../../hooks/useNow';
import { useStopOverview } from '../../hooks/useStopOverview';
import { formatUpdateTime } from '../../utils/format-update-time';

export default function TransportScreen() {
  const { t } = useTranslation();
  const config = useConfig();
  const isEnabled = Boolean(config.data?.features.transport);
  const overview = useStopOverview({ isEnabled });
  const now = useNow();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const isSearching = query.length >= MIN_STOP_QUERY_LENGTH;
  const eyebrow = overview.fetchedAt
    ? t('transport.updatedAt', { time: formatUpdateTime(overview.fetchedAt, now) })
    : t('transport.eyebrow');

  return (
    <Screen
      eyebrow={eyebrow}
      title={t('transport.title')}
      toolbar={
        isEnabled && (
          <SearchField
            label={t('transport.search.label')}
            placeholder={t('transport.search.placeholder')}
            value={text}
            onChangeText={setText}
          />
        )
      }
    >
      {!config.data && <ResourceView resource={config} />}
      {config.data && !isSearching && <NationalServiceShortcuts links={config.data.links} />}
      {config.data && !isEnabled && (
        <EmptyState
          icon="bus"
          title={t('transport.disabled.title')}
          message={t('transport.disabled.message')}
        />
      )}
      {isEnabled && (
        <>
          {isSearching ? <StopSearchResults query={query} /> : <StopOverview overview={overview} />}
          <TransportAttribution />
        </>
      )}
    </Screen>
  );
}
