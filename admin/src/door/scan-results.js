import { toCalendarDate } from '@kapualj/domain/budapest-time';
import { formatDateTime, formatTime } from '@kapualj/domain/format';
import BlockIcon from '@mui/icons-material/BlockRounded';
import CheckIcon from '@mui/icons-material/CheckCircleRounded';
import WrongEventIcon from '@mui/icons-material/EventBusyRounded';
import UnknownIcon from '@mui/icons-material/HelpRounded';
import HistoryIcon from '@mui/icons-material/HistoryRounded';
import PendingIcon from '@mui/icons-material/HourglassTopRounded';
import ScannerIcon from '@mui/icons-material/QrCodeScannerRounded';
import UndoIcon from '@mui/icons-material/UndoRounded';
import { getErrorMessage } from '../i18n/error-messages.js';

/** An offline door knows only the id of a ticket that was sold after its last download. */
export const describeTicket = ({ ticket }) =>
  ticket?.code ? `${ticket.ticketTypeName} · ${ticket.code}` : 'Frissen vásárolt jegy';

function describeEarlierUse({ ticket: { usedAt }, scannedAt }) {
  const isSameDay = toCalendarDate(usedAt) === toCalendarDate(scannedAt);
  return `Belépett vele: ${isSameDay ? `ma ${formatTime(usedAt)}` : formatDateTime(usedAt)}`;
}

/** How each check-in result, and each state between scans, is shown. `fill` names a fill colour. */
export const SCAN_RESULTS = {
  admitted: { title: 'Beléphet', icon: CheckIcon, fill: 'green', getDetail: describeTicket },
  already_used: {
    title: 'Már felhasználták',
    icon: HistoryIcon,
    fill: 'orange',
    getDetail: describeEarlierUse,
  },
  void: {
    title: 'Érvénytelen jegy',
    icon: BlockIcon,
    fill: 'red',
    getDetail: () => 'Visszaváltották, vagy az esemény elmarad.',
  },
  wrong_event: {
    title: 'Másik eseményre szól',
    icon: WrongEventIcon,
    fill: 'red',
    getDetail: ({ ticket }) => ticket?.eventTitle ?? 'Nézze meg a jegyen a címet és a dátumot.',
  },
  not_a_ticket: {
    title: 'Ez nem jegy',
    icon: UnknownIcon,
    fill: 'red',
    getDetail: ({ isOffline }) =>
      isOffline
        ? 'Kapcsolat nélkül a frissen vett jegy csak QR-kóddal ismerhető fel.'
        : 'Nincs ilyen kódú jegy.',
  },
  failed: {
    title: 'Nem ellenőrizhető',
    icon: BlockIcon,
    fill: 'red',
    getDetail: ({ error }) => getErrorMessage(error.code),
  },
  undone: {
    title: 'Visszavonva',
    icon: UndoIcon,
    fill: 'slate',
    getDetail: () => 'A jegy újra érvényes.',
  },
  pending: {
    title: 'Ellenőrzés…',
    icon: PendingIcon,
    fill: 'slate',
    getDetail: () => 'Egy pillanat.',
  },
  idle: {
    title: 'Kérem a jegyet',
    icon: ScannerIcon,
    fill: 'slate',
    getDetail: () => 'Olvassa be a QR-kódot, vagy írja be a jegykódot.',
  },
};
