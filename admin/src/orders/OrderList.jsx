import { formatDateTime, formatPriceHuf } from '@kapualj/domain/format';
import { countTickets } from '@kapualj/domain/orders';
import { AutocompleteInput, ReferenceInput } from 'react-admin';
import { RecordSummary } from '../ui/RecordSummary.jsx';
import { ResourceList } from '../ui/ResourceList.jsx';
import { StatusChip } from '../ui/StatusChip.jsx';
import { BUYER_COLUMN } from './order-columns.jsx';
import { ORDER_STATUS_CHIPS, createStatusTabs, getOrderChip } from './statuses.js';

const COLUMNS = [
  BUYER_COLUMN,
  {
    label: 'Esemény',
    shownFrom: 'sm',
    render: ({ event, items }) => (
      <RecordSummary
        title={event.title}
        caption={`${formatDateTime(event.startsAt)} · ${countTickets(items)} jegy`}
      />
    ),
  },
  { label: 'Megrendelve', isSecondary: true, render: ({ createdAt }) => formatDateTime(createdAt) },
  {
    label: 'Összeg',
    align: 'right',
    isSecondary: true,
    render: ({ totalHuf }) => formatPriceHuf(totalHuf),
  },
  { label: 'Állapot', render: (order) => <StatusChip {...getOrderChip(order)} /> },
];

const formatEvent = ({ title, startsAt }) => `${title} (${formatDateTime(startsAt)})`;

export function OrderList() {
  const eventFilter = (
    <ReferenceInput source="eventId" reference="events">
      <AutocompleteInput label="Esemény" optionText={formatEvent} />
    </ReferenceInput>
  );
  return (
    <ResourceList
      eyebrow="Jegypénztár"
      title="Leadott rendelések"
      searchLabel="Név, e-mail-cím vagy jegykód"
      tabs={createStatusTabs(ORDER_STATUS_CHIPS)}
      filters={eventFilter}
      emptyText="Nincs ilyen rendelés."
      columns={COLUMNS}
    />
  );
}
