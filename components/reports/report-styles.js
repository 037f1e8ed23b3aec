import { FILL_COLORS } from '@kapualj/domain/design-tokens';

export const CATEGORY_STYLES = {
  road: { icon: 'trail-sign', tone: 'warning' },
  lighting: { icon: 'bulb', tone: 'accent' },
  waste: { icon: 'trash', tone: 'purple' },
  greenery: { icon: 'leaf', tone: 'success' },
  other: { icon: 'megaphone', tone: 'muted' },
};

/** The device's queue statuses, then the server's. */
export const STATUS_STYLES = {
  waiting: { icon: 'cloud-upload', tone: 'warning' },
  sending: { icon: 'sync', tone: 'accent' },
  refused: { icon: 'alert-circle', tone: 'danger' },
  submitted: { icon: 'paper-plane', tone: 'accent' },
  accepted: { icon: 'thumbs-up', tone: 'accent' },
  in_progress: { icon: 'construct', tone: 'accent' },
  resolved: { icon: 'checkmark-circle', tone: 'success' },
  rejected: { icon: 'close-circle', tone: 'danger' },
};

export const createReportPin = (category, { lat, lon }) => ({
  lat,
  lon,
  icon: CATEGORY_STYLES[category].icon,
  color: FILL_COLORS.orange,
});
