import { formatDate } from '@kapualj/domain/format';
import { REPORT_STATUS_LABELS } from '@kapualj/domain/reports';
import { AGE_GROUP_THRESHOLDS_DAYS } from '@kapualj/domain/staff-reports';
import { Typography } from '@mui/material';
import { SelectInput, useListContext, useStore } from 'react-admin';
import { ChoiceChips } from '../ui/ChoiceChips.jsx';
import { DownloadButton } from '../ui/DownloadButton.jsx';
import { RecordSummary } from '../ui/RecordSummary.jsx';
import { ResourceList } from '../ui/ResourceList.jsx';
import { QueueMap } from './ReportMaps.jsx';
import { ReportStatusChips } from './ReportStatusChips.jsx';
import {
  CATEGORY_CHOICES,
  formatAge,
  formatExcerpt,
  formatReference,
  toChoices,
} from './report-display.js';
import { useAssigneeChoices } from './useAssigneeChoices.js';

const DEFAULT_FILTER = { status: 'open' };
const VIEW_CHOICES = toChoices({ table: 'Lista', map: 'Térkép' });
const ORDER_CHOICES = toChoices({ newest: 'Legújabb elöl', oldest: 'Legrégebbi elöl' });
const AGE_CHOICES = AGE_GROUP_THRESHOLDS_DAYS.map((id) => ({ id, name: `Legalább ${id} napos` }));
const STATUS_TABS = {
  source: 'status',
  choices: [...toChoices({ open: 'Nyitott', ...REPORT_STATUS_LABELS }), { name: 'Mind' }],
};

const COLUMNS = [
  {
    label: 'Bejelentés',
    render: (report) => (
      <RecordSummary
        title={formatExcerpt(report)}
        caption={[formatReference(report), report.address].filter(Boolean).join(' · ')}
      />
    ),
  },
  { label: 'Állapot', render: (report) => <ReportStatusChips report={report} /> },
  {
    label: 'Beküldve',
    render: (report) => (
      <>
        <Typography variant="inherit" noWrap>
          {formatDate(report.createdAt)}
        </Typography>
        <Typography variant="caption" color="textSecondary" noWrap>
          {formatAge(report)}
        </Typography>
      </>
    ),
  },
  { label: 'Felelős', isSecondary: true, render: ({ assigneeName }) => assigneeName ?? '–' },
  { label: 'Követők', isSecondary: true, align: 'right', render: (report) => report.followerCount },
];

function ExportButton() {
  const { filterValues } = useListContext();
  return <DownloadButton path="/reports/export.csv" query={filterValues} label="Exportálás" />;
}

export function ReportList() {
  const [view, setView] = useStore('reports.view', 'table');
  const assigneeChoices = [{ id: 'none', name: 'Nincs felelős' }, ...useAssigneeChoices()];
  return (
    <ResourceList
      eyebrow="Közterületi hibák"
      title="Lakossági bejelentések"
      createLabel="Új bejelentés"
      searchLabel="Sorszám, leírás vagy cím"
      emptyText="Nincs a szűrésnek megfelelő bejelentés."
      filterDefaultValues={DEFAULT_FILTER}
      tabs={STATUS_TABS}
      columns={COLUMNS}
      actions={
        <>
          <ChoiceChips label="Nézet" choices={VIEW_CHOICES} value={view} onChange={setView} />
          <ExportButton />
        </>
      }
      filters={
        <>
          <SelectInput source="category" label="Kategória" choices={CATEGORY_CHOICES} />
          <SelectInput source="minAgeDays" label="Kor" choices={AGE_CHOICES} />
          <SelectInput source="assigneeId" label="Felelős" choices={assigneeChoices} />
          <SelectInput source="order" label="Sorrend" choices={ORDER_CHOICES} />
        </>
      }
    >
      {view === 'map' && <QueueMap />}
    </ResourceList>
  );
}
