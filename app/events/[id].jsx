import { eventSchema } from '@kapualj/domain/events';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EventDetail } from '../../components/events/EventDetail';
import { ResourceView } from '../../components/ui/ResourceView';
import { Screen } from '../../components/ui/Screen';
import { useCachedResource } from '../../hooks/useCachedResource';
import { EVENTS } from '../../services/api-resources';

const OPTIONS = { schema: eventSchema, listPath: EVENTS.path, isLive: true };

export default function EventScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const resource = useCachedResource(`/events/${encodeURIComponent(id)}`, OPTIONS);
  if (resource.data) return <EventDetail key={id} resource={resource} />;

  return (
    <Screen eyebrow={t('events.eyebrow')} title={t('events.detailTitle')}>
      <ResourceView resource={resource} />
    </Screen>
  );
}
