import { toCalendarDate } from '@kapualj/domain/budapest-time';
import { formatDateTime } from '@kapualj/domain/format';
import ScannerIcon from '@mui/icons-material/QrCodeScannerRounded';
import { useStaffQuery } from '../api/useStaffQuery.js';
import { DashboardCard } from '../ui/DashboardCard.jsx';

function summarizeEvents({ items }) {
  const today = toCalendarDate(Date.now());
  const startsLater = ({ startsAt }) => toCalendarDate(startsAt) > today;
  const titles = items
    .filter((event) => !startsLater(event) && toCalendarDate(event.endsAt) >= today)
    .map(({ title }) => title);
  const nextEvent = items.find(startsLater);
  const nextEventText = nextEvent
    ? `Következik: ${nextEvent.title}, ${formatDateTime(nextEvent.startsAt)}`
    : 'Nincs közelgő jegyes esemény.';
  return { value: titles.length, caption: titles.join(', ') || nextEventText };
}

export function TodayEventsCard() {
  const { data, error } = useStaffQuery('/door/events', { select: summarizeEvents });
  return (
    <DashboardCard
      title="Mai jegyes események"
      icon={ScannerIcon}
      path="/door"
      error={error}
      {...data}
    />
  );
}
