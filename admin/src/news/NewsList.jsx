import { formatDateTime } from '@kapualj/domain/format';
import { SelectInput } from 'react-admin';
import { RecordSummary } from '../ui/RecordSummary.jsx';
import { ResourceList } from '../ui/ResourceList.jsx';
import { StatusChip } from '../ui/StatusChip.jsx';
import { STATUS_CHOICES, TYPE_CHOICES, getChipProps } from './news-choices.js';

const getCaption = ({ type, isPinned, pushSentAt }) =>
  [
    getChipProps(TYPE_CHOICES, type).label,
    isPinned && 'Kiemelve',
    pushSentAt && 'Értesítés elküldve',
  ]
    .filter(Boolean)
    .join(' · ');

const COLUMNS = [
  {
    label: 'Cím',
    render: (item) => (
      <RecordSummary title={item.title} caption={getCaption(item)} imageUrl={item.thumbnailUrl} />
    ),
  },
  {
    label: 'Megjelenés',
    isSecondary: true,
    render: ({ publishedAt }) => (publishedAt ? formatDateTime(publishedAt) : '–'),
  },
  {
    label: 'Állapot',
    render: ({ status }) => <StatusChip {...getChipProps(STATUS_CHOICES, status)} />,
  },
];

export function NewsList() {
  return (
    <ResourceList
      eyebrow="Hírek és közlemények"
      title="Kerületi hírek"
      createLabel="Új hír"
      searchLabel="Keresés a hírekben"
      tabs={{ source: 'status', choices: [{ name: 'Mind' }, ...STATUS_CHOICES] }}
      filters={<SelectInput source="type" label="Típus" choices={TYPE_CHOICES} emptyText="Mind" />}
      emptyText="Itt még nincs hír. Az Új hír gombbal írhat egyet."
      columns={COLUMNS}
    />
  );
}
