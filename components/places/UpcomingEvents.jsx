import { eventListSchema, hasEventEnded } from '@kapualj/domain/events';
import { useTranslation } from 'react-i18next';
import { usePagedResource } from '../../hooks/usePagedResource';
import { buildPath } from '../../utils/build-path';
import { EventCard } from '../events/EventCard';
import { Button } from '../ui/Button';
import { SectionHeading } from '../ui/SectionHeading';

const PAGE_SIZE = 5;

/** Most places have no event, so nothing shows until one has loaded. */
export function UpcomingEvents({ placeId, now }) {
  const { t } = useTranslation();
  const path = buildPath('/events', { placeId, limit: PAGE_SIZE });
  const resource = usePagedResource(path, { schema: eventListSchema });
  const events = resource.items.filter((event) => !hasEventEnded(event, now));
  if (events.length === 0) return null;
  return (
    <>
      <SectionHeading>{t('places.upcomingEvents')}</SectionHeading>
      {events.map((event) => (
        <EventCard key={event.id} event={event} />
      ))}
      {resource.hasMore && (
        <Button
          variant="secondary"
          label={t('places.moreEvents')}
          isLoading={resource.isLoadingMore}
          onPress={resource.loadMore}
        />
      )}
    </>
  );
}
