const KIND_STYLES = {
  report: { icon: 'megaphone', tone: 'warning' },
  event: { icon: 'calendar', tone: 'purple' },
  order: { icon: 'ticket', tone: 'purple' },
  reminder: { icon: 'alarm', tone: 'accent' },
  news: { icon: 'newspaper', tone: 'accent' },
  survey: { icon: 'stats-chart', tone: 'success' },
};

/** A newer server can send a kind that this release does not know. */
export const getKindStyle = (kind) => KIND_STYLES[kind] ?? { icon: 'notifications', tone: 'muted' };
