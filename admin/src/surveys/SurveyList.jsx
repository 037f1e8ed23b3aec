import { formatDateTime, formatNumber } from '@kapualj/domain/format';
import { ActionRow } from '../ui/ActionRow.jsx';
import { RecordSummary } from '../ui/RecordSummary.jsx';
import { ResourceList } from '../ui/ResourceList.jsx';
import { StatusChip } from '../ui/StatusChip.jsx';
import { STATUS_CHIPS, getResultsPath } from './survey-display.js';

const TABS = {
  source: 'status',
  choices: [
    { name: 'Mind' },
    ...Object.entries(STATUS_CHIPS).map(([id, { label }]) => ({ id, name: label })),
  ],
};

const COLUMNS = [
  {
    label: 'Kérdőív',
    render: ({ title, questions }) => (
      <RecordSummary title={title} caption={`${questions.length} kérdés`} />
    ),
  },
  { label: 'Nyitás', isSecondary: true, render: ({ opensAt }) => formatDateTime(opensAt) },
  { label: 'Zárás', isSecondary: true, render: ({ closesAt }) => formatDateTime(closesAt) },
  { label: 'Kitöltők', align: 'right', render: ({ responseCount }) => formatNumber(responseCount) },
  {
    label: 'Állapot',
    render: ({ status, resultsPublished }) => (
      <ActionRow>
        <StatusChip {...STATUS_CHIPS[status]} />
        {status === 'closed' && resultsPublished && (
          <StatusChip tone="accent" label="Eredmény közzétéve" />
        )}
      </ActionRow>
    ),
  },
];

const getPath = (survey) =>
  survey.responseCount > 0 ? getResultsPath(survey) : `/surveys/${survey.id}`;

export function SurveyList() {
  return (
    <ResourceList
      eyebrow="Részvétel"
      title="Lakossági kérdőívek"
      createLabel="Új kérdőív"
      searchLabel="Keresés cím alapján"
      tabs={TABS}
      columns={COLUMNS}
      getPath={getPath}
      emptyText="Itt még nincs kérdőív."
    />
  );
}
