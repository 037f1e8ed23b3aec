import { formatDateTime } from '@kapualj/domain/format';
import { RecordSummary } from '../ui/RecordSummary.jsx';
import { ResourceList } from '../ui/ResourceList.jsx';
import { StatusChip } from '../ui/StatusChip.jsx';
import { formatRoles } from './roles.js';

function renderStatus({ isActive, isSetUp }) {
  if (!isActive) return <StatusChip label="Letiltva" />;
  return isSetUp ? (
    <StatusChip tone="success" label="Aktív" />
  ) : (
    <StatusChip tone="warning" label="Beállításra vár" />
  );
}

const COLUMNS = [
  {
    label: 'Munkatárs',
    render: ({ displayName, email }) => (
      <RecordSummary title={displayName} caption={email} imageUrl={null} />
    ),
  },
  { label: 'Szerepkörök', isSecondary: true, render: ({ roles }) => formatRoles(roles) },
  {
    label: 'Utolsó belépés',
    isSecondary: true,
    render: ({ lastSignInAt }) =>
      lastSignInAt ? formatDateTime(lastSignInAt) : 'Még nem lépett be',
  },
  { label: 'Állapot', render: renderStatus },
];

export function AccountList() {
  return (
    <ResourceList
      eyebrow="Hozzáférések"
      title="Munkatársi fiókok"
      createLabel="Új munkatárs"
      searchLabel="Név vagy e-mail-cím"
      columns={COLUMNS}
    />
  );
}
