import { router } from 'expo-router';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useIsOnline } from '../hooks/useIsOnline';
import { i18n } from '../locales/i18n';
import { cacheReport } from '../services/reports/report-cache';
import { createReportSender } from '../services/reports/report-sender';
import { createReportStore } from '../services/reports/report-store';
import { showToast } from '../utils/toast';
import { useServices } from './ServicesContext';
import { useSession, useSignOutCleanup } from './SessionContext';

const ReportQueueContext = createContext(null);

const useStoreValue = (store, selectValue) =>
  useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));

const findDraft = ({ drafts }, user) => drafts.find(({ userId }) => userId === user?.id);

function createQueue(services) {
  const reportStore = createReportStore(services);
  async function handleReportSent(report) {
    // The user can sign out during an upload.
    if (report.userId !== services.session.getState().user?.id) return;
    await cacheReport(services.resources, report.userId, report);
    showToast(i18n.t('reports.sent', { referenceNumber: report.referenceNumber }));
  }
  const sender = createReportSender({ ...services, reportStore, onReportSent: handleReportSent });
  return { reportStore, sender };
}

async function restoreQueue(reportStore, { session, crashReporter }) {
  await reportStore.restoreState().catch(crashReporter.captureException);
  // Android ended the app behind the camera, and the user expects to be back in the flow.
  if (findDraft(reportStore.getState(), session.getState().user)?.isPickerOpen) {
    router.navigate('/reports/new');
  }
}

function getQueueStatus({ id, refusalCode }, sendingId) {
  if (refusalCode) return 'refused';
  return id === sendingId ? 'sending' : 'waiting';
}

export function ReportQueueProvider({ children }) {
  const services = useServices();
  const { user, isSignedIn } = useSession();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const [{ reportStore, sender }] = useState(() => createQueue(services));
  const isRestored = useStoreValue(reportStore, (state) => state.isRestored);
  const queuedReports = useStoreValue(reportStore, (state) => state.queuedReports);
  const hasDraft = useStoreValue(reportStore, (state) => Boolean(findDraft(state, user)));
  const sendingId = useStoreValue(sender, (state) => state.sendingId);

  useEffect(() => void restoreQueue(reportStore, services), [reportStore, services]);
  useSignOutCleanup(reportStore.deleteUserReports);

  const senderUserId = isSignedIn && isOnline && isAppActive ? user.id : null;
  useEffect(
    () => (senderUserId ? sender.startSending(senderUserId) : undefined),
    [sender, senderUserId],
  );

  const unsentReports = queuedReports
    .filter(({ userId }) => userId === user?.id)
    .map((report) => ({
      ...report,
      ...report.location,
      status: getQueueStatus(report, isOnline && sendingId),
    }))
    .reverse();
  const value = {
    reportStore,
    isRestored,
    hasDraft,
    unsentReports,
    unsentCount: unsentReports.length,
  };
  return <ReportQueueContext value={value}>{children}</ReportQueueContext>;
}

/** `unsentReports` are the user's, newest first, with the status `waiting`, `sending` or `refused`. */
export const useReportQueue = () => use(ReportQueueContext);
