import { REPORT_STATUS_LABELS } from '@kapualj/domain/reports';
import { i18n } from '../../locales/i18n';
import { getErrorMessage } from '../../utils/error-message';

export const getStatusLabel = (status) =>
  REPORT_STATUS_LABELS[status] ?? i18n.t(`reports.queueStatuses.${status}`);

/** The text for a refusal or validation `code`, if there is one. */
export const getReportErrorText = (code) =>
  code ? getErrorMessage({ code }, 'reports') : undefined;

export const getDiscardDialog = () => ({
  ...i18n.t('reports.discard', { returnObjects: true }),
  icon: 'trash',
  isDestructive: true,
});
