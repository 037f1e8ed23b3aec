import { RecordSummary } from '../ui/RecordSummary.jsx';
import { ResourceList } from '../ui/ResourceList.jsx';
import { StatusChip } from '../ui/StatusChip.jsx';

const COLUMNS = [
  { label: 'Név', render: ({ name }) => <RecordSummary title={name} /> },
  {
    label: 'Fajta',
    render: ({ isBuiltIn }) =>
      isBuiltIn ? (
        <StatusChip label="Beépített hírtípus" />
      ) : (
        <StatusChip tone="accent" label="Saját téma" />
      ),
  },
];

export function TopicList() {
  return (
    <ResourceList
      eyebrow="Amiből a lakosok választanak"
      title="Követhető témák"
      createLabel="Új téma"
      columns={COLUMNS}
    />
  );
}
