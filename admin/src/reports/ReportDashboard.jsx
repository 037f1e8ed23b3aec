import { formatNumber } from '@kapualj/domain/format';
import { REPORT_CATEGORY_LABELS } from '@kapualj/domain/reports';
import { AGE_GROUP_THRESHOLDS_DAYS, RESOLUTION_PERIOD_DAYS } from '@kapualj/domain/staff-reports';
import ReportIcon from '@mui/icons-material/CampaignRounded';
import { useStaffQuery } from '../api/useStaffQuery.js';
import { DashboardCard } from '../ui/DashboardCard.jsx';
import { getListPath } from '../ui/list-path.js';
import { QueryState } from '../ui/QueryState.jsx';
import { RecordTable } from '../ui/RecordTable.jsx';
import { Section } from '../ui/Section.jsx';

const useStatistics = () => useStaffQuery('/reports/statistics');

const sumCounts = (counts) => counts.reduce((total, count) => total + count, 0);

function formatDuration(hours) {
  if (hours === null) return '–';
  return hours < 24 ? `${formatNumber(hours, 1)} óra` : `${formatNumber(hours / 24, 1)} nap`;
}

const getQueuePath = ({ category }) => getListPath('reports', { status: 'open', category });

const AGE_COLUMNS = [0, ...AGE_GROUP_THRESHOLDS_DAYS].map((firstDay, index) => {
  const nextGroupDay = AGE_GROUP_THRESHOLDS_DAYS[index];
  return {
    label: nextGroupDay ? `${firstDay}–${nextGroupDay - 1} napos` : `${firstDay}+ napos`,
    align: 'right',
    render: ({ openCounts }) => formatNumber(openCounts[index]),
  };
});

const COLUMNS = [
  { label: 'Kategória', render: ({ category }) => <b>{REPORT_CATEGORY_LABELS[category]}</b> },
  ...AGE_COLUMNS,
  { label: 'Megoldva', align: 'right', render: ({ resolvedCount }) => formatNumber(resolvedCount) },
  {
    label: 'Medián megoldási idő',
    align: 'right',
    render: (row) => formatDuration(row.medianResolutionHours),
  },
];

export function OpenReportsCard() {
  const { data, error } = useStatistics();
  const countRows = data?.categories.map(({ openCounts }) => openCounts) ?? [];
  const oldestCount = sumCounts(countRows.map((counts) => counts.at(-1)));
  return (
    <DashboardCard
      title="Nyitott bejelentések"
      icon={ReportIcon}
      tone="warning"
      path="/reports"
      error={error}
      value={data && formatNumber(sumCounts(countRows.flat()))}
      caption={
        data &&
        `Ebből ${formatNumber(oldestCount)} legalább ${AGE_GROUP_THRESHOLDS_DAYS.at(-1)} napos`
      }
    />
  );
}

export function ReportStatisticsPanel() {
  return (
    <Section
      title="Bejelentések kategóriánként"
      description={`A nyitottak kor szerint, a megoldottak az elmúlt ${RESOLUTION_PERIOD_DAYS} napból.`}
    >
      <QueryState query={useStatistics()}>
        {({ categories }) => (
          <RecordTable columns={COLUMNS} records={categories} getPath={getQueuePath} />
        )}
      </QueryState>
    </Section>
  );
}
