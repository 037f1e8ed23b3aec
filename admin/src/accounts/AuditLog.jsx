import { formatDateTime } from '@kapualj/domain/format';
import { CalendarDateInput } from '../form/CalendarDateInput.jsx';
import { RecordSummary } from '../ui/RecordSummary.jsx';
import { ResourceList } from '../ui/ResourceList.jsx';
import { StatusChip } from '../ui/StatusChip.jsx';
import { formatRoles } from './roles.js';

const LINKED_ROUTE =
  /^(?:POST|PUT) \/staff\/(accounts|events|news|orders|places|reports|surveys)(?:\/|$)/;

function getRecordPath({ route, recordId }) {
  const resource = route.match(LINKED_ROUTE)?.[1];
  return resource && recordId && `/${resource}/${recordId}`;
}

const formatSubject = ({ recordLabel, details }) =>
  [
    recordLabel,
    details.roles && formatRoles(details.roles),
    details.isActive === false && 'letiltva',
    details.isDraft && 'piszkozat',
    details.dryRun === true && 'csak előnézet',
  ]
    .filter(Boolean)
    .join(' · ');

function renderOutcome({ statusCode }) {
  if (statusCode === null || statusCode >= 500)
    return <StatusChip tone="danger" label="Megszakadt" />;
  return statusCode < 400 ? (
    <StatusChip tone="success" label="Sikeres" />
  ) : (
    <StatusChip tone="warning" label="Elutasítva" />
  );
}

const COLUMNS = [
  {
    label: 'Művelet',
    render: (entry) => <RecordSummary title={entry.description} caption={formatSubject(entry)} />,
  },
  {
    label: 'Munkatárs',
    render: (entry) => <RecordSummary title={entry.accountName} caption={entry.accountEmail} />,
  },
  { label: 'Időpont', render: ({ occurredAt }) => formatDateTime(occurredAt) },
  { label: 'Eredmény', render: renderOutcome },
];

export function AuditLog() {
  const filters = (
    <>
      <CalendarDateInput source="from" label="Első nap" />
      <CalendarDateInput source="to" label="Utolsó nap" />
    </>
  );
  return (
    <ResourceList
      eyebrow="Ki, mikor, mit módosított"
      title="Műveleti napló"
      searchLabel="Munkatárs, művelet vagy cím"
      filters={filters}
      emptyText="Ebben az időszakban nincs bejegyzés."
      columns={COLUMNS}
      getPath={getRecordPath}
    />
  );
}
