import { HOUR_MS, toCalendarDate } from '@kapualj/domain/budapest-time';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryFilter } from '../../components/events/CategoryFilter';
import { DateFilter } from '../../components/events/DateFilter';
import { EventCard } from '../../components/events/EventCard';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ListScreen } from '../../components/ui/ListScreen';
import { useNow } from '../../hooks/useNow';
import { usePagedResource } from '../../hooks/usePagedResource';
import { EVENTS } from '../../services/api-resources';
import { buildPath } from '../../utils/build-path';
import { getPresetRanges } from '../../utils/date-ranges';

const renderEvent = (event) => <EventCard event={event} />;

export default function EventsScreen() {
  const { t } = useTranslation();
  const today = toCalendarDate(useNow(HOUR_MS));
  const [filters, setFilters] = useState({});
  const { presetName, range, category, price } = filters;
  const path = buildPath(EVENTS.path, {
    ...(range ?? getPresetRanges(today)[presetName]),
    category,
    price,
  });
  const resource = usePagedResource(path, EVENTS);
  const isFiltered = path !== EVENTS.path;
  const updateFilters = (changes) => setFilters({ ...filters, ...changes });

  return (
    <ListScreen
      eyebrow={t('events.eyebrow')}
      title={t('events.title')}
      actions={
        <IconButton
          icon="ticket-outline"
          label={t('tickets.myTickets')}
          onPress={() => router.navigate('/tickets')}
        />
      }
      resource={resource}
      renderItem={renderEvent}
      estimatedItemSize={240}
      empty={
        <EmptyState
          icon="calendar"
          tone="purple"
          {...t(isFiltered ? 'events.noMatch' : 'events.empty', { returnObjects: true })}
          action={isFiltered && { label: t('events.clearFilters'), onPress: () => setFilters({}) }}
        />
      }
    >
      <ChipRow>
        <DateFilter today={today} presetName={presetName} range={range} onChange={updateFilters} />
        <CategoryFilter category={category} onChange={updateFilters} />
        {['free', 'paid'].map((value) => (
          <Chip
            key={value}
            label={t(`events.${value}`)}
            isSelected={price === value}
            onPress={() => updateFilters({ price: price === value ? undefined : value })}
          />
        ))}
      </ChipRow>
    </ListScreen>
  );
}
