import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { createApiClient } from '../../services/api/api-client';
import { createDatabase } from '../../services/database/database';
import { createReportSender } from '../../services/reports/report-sender';
import { createReportStore } from '../../services/reports/report-store';
import { openDatabaseAsync } from '../support/__mocks__/expo-sqlite';

const realFetch = fetch;
const waitForever = () => new Promise(() => {});
const failConnection = () => Promise.reject(new TypeError('Network request failed'));

const NETWORK_FAULTS = {
  none: (sendRequest) => sendRequest(),
  offline: failConnection,
  stall: waitForever,
  lostResponse: (sendRequest) => sendRequest().then(failConnection),
  captivePortal: async () => new Response('<html></html>'),
  badGateway: async () => new Response('', { status: 502 }),
};

/**
 * A phone that runs the real queue against `apiUrl`. Its database and files outlive the app, which
 * is killed and restarted once an action has made `killPoint` database and file calls.
 */
export async function createFakeDevice(apiUrl, initialResident) {
  const files = new Map();
  const database = createDatabase(() => openDatabaseAsync(randomUUID()));
  const fileStorage = {
    readFile: async (name) => files.get(name) ?? null,
    deleteFile: async (name) => files.delete(name),
    listFileNames: async () => [...files.keys()],
  };
  let pendingFaults = [];
  let app;

  vi.stubGlobal('fetch', (url, init) => {
    const fault = init.body instanceof FormData && pendingFaults.shift();
    return NETWORK_FAULTS[fault || 'none'](() => realFetch(url, init));
  });

  async function restartApp(resident = app.resident) {
    const lifetime = { remainingCallCount: Infinity };
    const guardMethod =
      (method) =>
      (...parameters) => {
        lifetime.remainingCallCount -= 1;
        if (lifetime.remainingCallCount >= 0) return method(...parameters);
        lifetime.reportKill();
        return waitForever();
      };
    const guardMethods = (service) =>
      Object.fromEntries(
        Object.entries(service).map(([name, method]) => [name, guardMethod(method)]),
      );
    const services = { database: guardMethods(database), fileStorage: guardMethods(fileStorage) };
    const reportStore = createReportStore(services);
    const api = createApiClient({ apiUrl, session: { getState: () => resident } });
    const sender = createReportSender({ ...services, api, reportStore, onReportSent() {} });
    app = { resident, lifetime, reportStore, sender };
    await reportStore.restoreState();
  }

  /** Resolves to whether `runAction` completed before the kill. */
  async function runUntilKilled(killPoint, runAction) {
    const kill = new Promise((resolve) =>
      Object.assign(app.lifetime, {
        remainingCallCount: killPoint,
        reportKill: () => resolve(false),
      }),
    );
    const hasReturned = await Promise.race([
      kill,
      runAction(app.resident.user.id).then(() => true),
    ]);
    if (app.lifetime.remainingCallCount < 0) await restartApp();
    app.lifetime.remainingCallCount = Infinity;
    return hasReturned;
  }

  await restartApp(initialResident);
  return {
    files,
    restartApp,
    getResident: () => app.resident,
    getState: () => app.reportStore.getState(),

    fileReport: (report, photo, killPoint = Infinity) =>
      runUntilKilled(killPoint, async (userId) => {
        const { reportStore } = app;
        for (const name of report.photoNames) files.set(name, new Blob([photo]));
        await reportStore.saveDraft(userId, report);
        await reportStore.enqueueReport(userId, report);
      }),

    /** One pass over the queue, whose uploads meet `faults` in turn. */
    sendReports(faults = [], killPoint = Infinity) {
      pendingFaults = [...faults];
      return runUntilKilled(killPoint, app.sender.sendWaitingReports);
    },

    /** Removes each of `faults` from the list as an upload meets it. */
    startSending(faults) {
      pendingFaults = faults;
      return app.sender.startSending(app.resident.user.id);
    },
  };
}
