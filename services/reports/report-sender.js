import { createStore } from '@kapualj/domain/create-store';
import { reportSchema } from '@kapualj/domain/reports';
import { createSerialRunner } from '../../utils/create-serial-runner';
import { REQUEST_TIMEOUT_MS } from '../api/http-request';

// A 2G uplink. A slower upload counts as stalled.
const MIN_UPLOAD_BYTES_PER_MS = 10;
const FIRST_RETRY_DELAY_MS = 4000;
const MAX_RETRY_DELAY_MS = 300_000;
// A malformed body was damaged in transit, which no edit of the report can fix.
const TRANSIENT_ERROR_CODES = ['session_expired', 'rate_limited', 'malformed_request'];

/** Doubles with each failure. The jitter spreads the retries of many phones after an outage. */
export const getRetryDelayMs = (failureCount) =>
  Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS) *
  (1 - Math.random() / 2);

/** Whether the API itself has answered that it will not take the report as it is. */
const isRefusal = ({ problem, status, code }) =>
  Boolean(problem) && status < 500 && !TRANSIENT_ERROR_CODES.includes(code);

const getWaitingReports = ({ queuedReports }, userId) =>
  queuedReports.filter((report) => report.userId === userId && !report.refusalCode);

/**
 * Uploads the queue of `reportStore`. A report leaves the queue only after the server has
 * acknowledged it and `onReportSent(serverReport)` has settled. The state is `{sendingId}`.
 */
export function createReportSender({ api, fileStorage, reportStore, onReportSent }) {
  const store = createStore({ sendingId: null });
  const runSerially = createSerialRunner();

  async function uploadReport({ id, userId, category, description, location, photoNames }) {
    const body = new FormData();
    for (const [name, value] of Object.entries({ id, category, description, ...location })) {
      body.append(name, String(value ?? ''));
    }
    // A photo that has gone missing must not hold back the rest of the report.
    const photos = (await Promise.all(photoNames.map((name) => fileStorage.readFile(name)))).filter(
      Boolean,
    );
    for (const photo of photos) body.append('photos', photo, 'photo.jpg');
    const byteCount = photos.reduce((total, { size }) => total + size, 0);
    const timeoutMs = REQUEST_TIMEOUT_MS + byteCount / MIN_UPLOAD_BYTES_PER_MS;
    return api.sendRequest('/reports', {
      method: 'POST',
      schema: reportSchema,
      body,
      userId,
      timeoutMs,
    });
  }

  async function sendReport(report) {
    store.setState({ sendingId: report.id });
    try {
      await onReportSent(await uploadReport(report));
      await reportStore.deleteQueuedReport(report.id);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await reportStore.markRefused(report.id, error.code);
    } finally {
      store.setState({ sendingId: null });
    }
  }

  /** Tries each of the user's waiting reports once. Resolves to whether none is left waiting. */
  const sendWaitingReports = (userId, signal) =>
    runSerially(async () => {
      const listWaitingReports = () => getWaitingReports(reportStore.getState(), userId);
      for (const { id } of listWaitingReports()) {
        // The user can discard a report while an earlier one uploads.
        const report = listWaitingReports().find((candidate) => candidate.id === id);
        if (report && !signal?.aborted) await sendReport(report).catch(() => {});
      }
      return listWaitingReports().length === 0;
    });

  /**
   * Sends now, whenever a report is queued, and with backoff after a failure. The returned function
   * stops that, and lets an upload that has started finish.
   */
  function startSending(userId) {
    const controller = new AbortController();
    let retryTimer;

    async function sendWithBackoff(failureCount = 0) {
      const isComplete = await sendWaitingReports(userId, controller.signal);
      clearTimeout(retryTimer);
      if (isComplete || controller.signal.aborted) return;
      retryTimer = setTimeout(sendWithBackoff, getRetryDelayMs(failureCount + 1), failureCount + 1);
    }

    const countWaitingReports = (state) => getWaitingReports(state, userId).length;
    const unsubscribe = reportStore.subscribe((state, previousState) => {
      if (countWaitingReports(state) > countWaitingReports(previousState)) sendWithBackoff();
    });
    sendWithBackoff();
    return function stopSending() {
      controller.abort();
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }

  return { getState: store.getState, subscribe: store.subscribe, sendWaitingReports, startSending };
}
