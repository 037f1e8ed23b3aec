import { randomUUID } from 'node:crypto';
import { createTestPhoto } from '@kapualj/dev/testing/reports';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createFakeDevice } from '../../tests/reports/fake-device';
import { getRetryDelayMs } from './report-sender';

const backend = setUpBackend();
const photo = await createTestPhoto({ width: 32, height: 32 });

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

async function setUpDevice() {
  const residents = [await backend.signInResident(), await backend.signInResident()];
  const device = await createFakeDevice(backend.url, residents[0]);
  return { residents, device };
}

function createReport({ photoCount = 1, isValid = true } = {}) {
  const location = isValid ? backend.context.districtMap.center : { lat: 46, lon: 20 };
  const photoNames = Array.from({ length: photoCount }, () => randomUUID());
  return {
    id: randomUUID(),
    category: 'road',
    description: 'Kátyú az úttesten.',
    location,
    photoNames,
  };
}

async function getStoredPhotoCounts(resident) {
  const { items } = (await resident.get('/reports')).body;
  return items.map(({ id, photos }) => [id, photos.length]).sort();
}

const killPoints = fc.option(fc.nat(12), { nil: Infinity, freq: 2 });
const faults = fc.constantFrom('none', 'offline', 'lostResponse', 'captivePortal', 'badGateway');
const actions = fc.oneof(
  fc.record({
    type: fc.constant('file'),
    photoCount: fc.nat(3),
    isValid: fc.nat(5).map(Boolean),
    killPoint: killPoints,
  }),
  fc.record({
    type: fc.constant('send'),
    faults: fc.array(faults, { maxLength: 4 }),
    killPoint: killPoints,
  }),
  fc.record({ type: fc.constant('restart'), residentIndex: fc.nat(1) }),
);

describe('the report queue', () => {
  it('stores each queued report once, with its photos and under its author, whatever fails', async () => {
    async function runActions(actionList) {
      const { residents, device } = await setUpDevice();
      const filedReports = [];
      for (const { type, killPoint, ...action } of actionList) {
        if (type === 'restart') await device.restartApp(residents[action.residentIndex]);
        if (type === 'send') await device.sendReports(action.faults, killPoint);
        if (type !== 'file') continue;
        const report = createReport(action);
        const isConfirmed = await device.fileReport(report, photo, killPoint);
        if (isConfirmed || device.getState().queuedReports.some(({ id }) => id === report.id)) {
          filedReports.push({ ...report, ...action, author: device.getResident() });
        }
      }
      for (const resident of residents) {
        await device.restartApp(resident);
        await device.sendReports();
        const expectedCounts = filedReports
          .filter(({ isValid, author }) => isValid && author === resident)
          .map(({ id, photoCount }) => [id, photoCount]);
        expect(await getStoredPhotoCounts(resident)).toEqual(expectedCounts.sort());
      }
      const { drafts, queuedReports } = device.getState();
      const getIds = (reports) => reports.map(({ id }) => id).sort();
      expect(getIds(queuedReports)).toEqual(getIds(filedReports.filter(({ isValid }) => !isValid)));
      expect(drafts.filter(({ id }) => getIds(filedReports).includes(id))).toEqual([]);
      const usedNames = [...drafts, ...queuedReports].flatMap(({ photoNames }) => photoNames);
      expect([...device.files.keys()].sort()).toEqual(usedNames.sort());
    }
    await fc.assert(
      fc.asyncProperty(fc.array(actions, { minLength: 12, maxLength: 30 }), runActions),
      { numRuns: 25 },
    );
  });

  it('keeps a refused report with its reason, sends the next, and sends it once corrected', async () => {
    const { residents, device } = await setUpDevice();
    const [refusedReport, validReport] = [createReport({ isValid: false }), createReport()];
    for (const report of [refusedReport, validReport]) await device.fileReport(report, photo);
    await device.sendReports();
    expect(device.getState().queuedReports).toMatchObject([
      { id: refusedReport.id, refusalCode: 'outside_district' },
    ]);
    await device.fileReport({ ...refusedReport, location: validReport.location }, photo);
    await device.sendReports();
    expect(await getStoredPhotoCounts(residents[0])).toHaveLength(2);
  });

  it('times out a stalled upload, retries with backoff, and holds no timer once stopped', async () => {
    const { residents, device } = await setUpDevice();
    const report = createReport({ photoCount: 3 });
    await device.fileReport(report, photo);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const pendingFaults = ['stall', 'offline', 'offline'];
    const stopSending = device.startSending(pendingFaults);
    await vi.advanceTimersByTimeAsync(19_000);
    expect(pendingFaults).toHaveLength(2);
    await vi.advanceTimersByTimeAsync(6000);
    expect(pendingFaults).toHaveLength(1);
    stopSending();
    await vi.advanceTimersByTimeAsync(600_000);
    expect(pendingFaults).toHaveLength(1);
    vi.useRealTimers();
    await device.sendReports();
    expect(await getStoredPhotoCounts(residents[0])).toEqual([[report.id, 3]]);
  });

  it('waits between two seconds and five minutes before a retry', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 5000 }), (failureCount) => {
        expect(getRetryDelayMs(failureCount)).toSatisfy(
          (delayMs) => delayMs >= 2000 && delayMs <= 300_000,
        );
      }),
    );
  });
});
