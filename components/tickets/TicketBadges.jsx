import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';

const STATUS_STYLES = {
  valid: { tone: 'success', icon: 'checkmark-circle' },
  used: { tone: 'muted', icon: 'checkmark-done' },
  unused: { tone: 'muted', icon: 'time' },
  void: { tone: 'danger', icon: 'close-circle' },
};

/** The props of the badges that tell the state of `ticket` and of its refund. */
function getTicketBadges(t, { status, refundStatus, event }, isPast) {
  const shownStatus = isPast && status === 'valid' ? 'unused' : status;
  return [
    { label: t(`tickets.status.${shownStatus}`), ...STATUS_STYLES[shownStatus] },
    event.isCancelled && { label: t('events.cancelled'), tone: 'danger' },
    refundStatus && {
      label: t(`tickets.refundStatus.${refundStatus}`),
      tone: refundStatus === 'succeeded' ? 'success' : 'warning',
    },
  ].filter(Boolean);
}

export function TicketBadges({ ticket, isPast }) {
  const { t } = useTranslation();
  return getTicketBadges(t, ticket, isPast).map((badge) => <Badge key={badge.label} {...badge} />);
}
