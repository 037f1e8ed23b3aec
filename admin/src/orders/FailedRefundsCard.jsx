import { MAX_PAGE_SIZE } from '@kapualj/domain/limits';
import RefundIcon from '@mui/icons-material/ReplayRounded';
import { useStaffQuery } from '../api/useStaffQuery.js';
import { DashboardCard, formatItemCount } from '../ui/DashboardCard.jsx';
import { getListPath } from '../ui/list-path.js';

export function FailedRefundsCard() {
  const { data, error } = useStaffQuery('/refunds', {
    query: { status: 'failed', limit: MAX_PAGE_SIZE },
  });
  const status = data?.items.length
    ? { tone: 'danger', caption: 'Ezek a vásárlók még várják a pénzüket.' }
    : { tone: 'success', caption: 'Nincs elakadt visszatérítés.' };
  return (
    <DashboardCard
      title="Sikertelen visszatérítések"
      icon={RefundIcon}
      path={getListPath('refunds', { status: 'failed' })}
      error={error}
      {...(data && { ...status, value: formatItemCount(data) })}
    />
  );
}
