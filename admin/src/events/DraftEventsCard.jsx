import { MAX_PAGE_SIZE } from '@kapualj/domain/limits';
import DraftIcon from '@mui/icons-material/EditCalendarRounded';
import { useStaffQuery } from '../api/useStaffQuery.js';
import { useHasRole } from '../session/session-store.js';
import { DashboardCard, formatItemCount } from '../ui/DashboardCard.jsx';
import { getListPath } from '../ui/list-path.js';

const FILTER = { state: 'draft' };

export function DraftEventsCard() {
  const isEditor = useHasRole('editor');
  const { data, error } = useStaffQuery('/events', {
    query: { ...FILTER, limit: MAX_PAGE_SIZE },
    enabled: isEditor,
  });
  if (!isEditor) return null;
  return (
    <DashboardCard
      title="Eseménypiszkozatok"
      icon={DraftIcon}
      tone="purple"
      path={getListPath('events', FILTER)}
      error={error}
      value={data && formatItemCount(data)}
      caption={data && (data.items[0]?.title ?? 'Minden esemény közzé van téve.')}
    />
  );
}
