import { hasEventEnded } from '@kapualj/domain/events';
import { formatDateTime } from '@kapualj/domain/format';
import { RecordSummary } from '../ui/RecordSummary.jsx';
import { StatusChip } from '../ui/StatusChip.jsx';

export const formatEventOccasion = ({ startsAt, place }) =>
  `${formatDateTime(startsAt)} · ${place.name}`;

export function renderEventStatus(event) {
  if (event.isCancelled) return <StatusChip tone="danger" label="Lemondva" />;
  if (event.isDraft) return <StatusChip tone="warning" label="Piszkozat" />;
  if (hasEventEnded(event, Date.now())) return <StatusChip label="Véget ért" />;
  if (event.status === 'sold_out') return <StatusChip tone="accent" label="Telt ház" />;
  return <StatusChip tone="success" label="Közzétéve" />;
}

export const EVENT_COLUMN = {
  label: 'Esemény',
  render: (event) => (
    <RecordSummary
      title={event.title}
      caption={formatEventOccasion(event)}
      imageUrl={event.thumbnailUrl}
    />
  ),
};

export const EVENT_STATE_CHOICES = [
  { id: 'upcoming', name: 'Közelgő' },
  { id: 'draft', name: 'Piszkozat' },
  { id: 'past', name: 'Korábbi' },
  { id: 'cancelled', name: 'Lemondott' },
  { name: 'Mind' },
];
