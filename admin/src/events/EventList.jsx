import { isFreeEntry } from '@kapualj/domain/events';
import { useHasRole } from '../session/session-store.js';
import { CountMeter } from '../ui/CountMeter.jsx';
import { ResourceList } from '../ui/ResourceList.jsx';
import { EVENT_COLUMN, EVENT_STATE_CHOICES, renderEventStatus } from './event-columns.jsx';

function renderSeats(event) {
  if (isFreeEntry(event)) return 'Szabad belépés';
  const typeCapacity = event.ticketTypes.reduce((sum, { capacity }) => sum + capacity, 0);
  return (
    <CountMeter count={event.sold} total={Math.min(typeCapacity, event.capacity ?? Infinity)} />
  );
}

const COLUMNS = [
  EVENT_COLUMN,
  { label: 'Kategória', isSecondary: true, render: ({ category }) => category },
  { label: 'Foglalt helyek', isSecondary: true, render: renderSeats },
  { label: 'Állapot', render: renderEventStatus },
];

export function EventList() {
  return (
    <ResourceList
      eyebrow="Programok és jegyek"
      title="Kerületi események"
      createLabel={useHasRole('editor') && 'Új esemény'}
      searchLabel="Keresés cím szerint"
      tabs={{ source: 'state', choices: EVENT_STATE_CHOICES }}
      filterDefaultValues={{ state: 'upcoming' }}
      emptyText="Ebben a csoportban nincs esemény."
      columns={COLUMNS}
    />
  );
}
