import { EVENT_COLUMN, EVENT_STATE_CHOICES } from '../events/event-columns.jsx';
import { ResourceList } from '../ui/ResourceList.jsx';
import { LedgerExportButton } from './LedgerExportButton.jsx';
import { SALES_COLUMNS } from './sales-columns.js';

export function SalesPage() {
  return (
    <ResourceList
      resource="sales/events"
      eyebrow="Jegypénztár"
      title="Bevételek eseményenként"
      actions={<LedgerExportButton />}
      searchLabel="Keresés cím szerint"
      tabs={{ source: 'state', choices: EVENT_STATE_CHOICES.filter(({ id }) => id !== 'draft') }}
      filterDefaultValues={{ state: 'upcoming' }}
      emptyText="Ebben a csoportban nincs jegyes esemény."
      columns={[EVENT_COLUMN, ...SALES_COLUMNS]}
      getPath={({ id }) => `/sales/${id}`}
    />
  );
}
