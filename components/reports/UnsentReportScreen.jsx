import { REPORT_CATEGORY_LABELS } from '@kapualj/domain/reports';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../context/DialogContext';
import { useReportQueue } from '../../context/ReportQueueContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { getDiscardDialog, getReportErrorText, getStatusLabel } from './report-labels';
import { STATUS_STYLES } from './report-styles';
import { ReportContent } from './ReportContent';

export function UnsentReportScreen({ report, onDiscard }) {
  const { t } = useTranslation();
  const { showDialog } = useDialog();
  const { reportStore } = useReportQueue();
  const { id, status, refusalCode } = report;

  async function discardReport() {
    if (!(await showDialog(getDiscardDialog()))) return;
    // The upload can finish while the dialog is open.
    if (!reportStore.getState().queuedReports.some((queued) => queued.id === id)) return;
    onDiscard();
    await reportStore.deleteQueuedReport(id);
  }

  return (
    <Screen eyebrow={REPORT_CATEGORY_LABELS[report.category]} title={t('reports.detail.title')}>
      <Banner
        {...STATUS_STYLES[status]}
        title={getStatusLabel(status)}
        message={getReportErrorText(refusalCode) ?? t('reports.detail.waiting')}
      />
      <ReportContent report={report} photos={report.photoNames.map((name) => ({ name }))} />
      {refusalCode && (
        <>
          <Button
            icon="create"
            label={t('reports.detail.edit')}
            onPress={() => router.replace(`/reports/new?refusedId=${id}`)}
          />
          <Button
            variant="secondary"
            icon="refresh"
            label={t('reports.detail.resend')}
            onPress={() => reportStore.enqueueReport(report.userId, report)}
          />
        </>
      )}
      <Button
        variant="danger"
        icon="trash"
        label={t('reports.discard.label')}
        isDisabled={status === 'sending'}
        onPress={discardReport}
      />
    </Screen>
  );
}
