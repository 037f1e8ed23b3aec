import { fileReport, setReportStatus } from '@kapualj/dev/testing/reports';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, it } from 'vitest';

const FORMULA_DESCRIPTION = '=1+1; "idézet"\nKidőlt tölgyfa';

const backend = setUpBackend();
const reports = {};
let staff;

beforeAll(async () => {
  const firstResident = await backend.signInResident();
  reports.old = await fileReport(firstResident, { address: 'Hársfa utca 3.' });
  reports.resolved = await fileReport(firstResident, { category: 'waste' });
  await backend.advanceClock(8 * 24 * 60);
  const fields = { category: 'greenery', description: FORMULA_DESCRIPTION };
  reports.recent = await fileReport(await backend.signInResident(), fields);
  staff = await backend.signInStaff('report_handler');
  await setReportStatus(staff, reports.resolved, 'resolved');
  await staff.put(`/staff/reports/${reports.old.id}/assignee`, { assigneeId: staff.account.id });
});

const getName = ({ id }) => Object.keys(reports).find((name) => reports[name].id === id);
const listNames = async (query) =>
  (await staff.get(`/staff/reports?${query}`)).body.items.map(getName);

describe('the staff queue', () => {
  it.each([
    ['status=open', ['recent', 'old']],
    ['status=resolved', ['resolved']],
    ['category=greenery', ['recent']],
    ['minAgeDays=7&status=open', ['old']],
    ['assigneeId=none', ['recent', 'resolved']],
    ['q=HARSFA', ['old']],
    ['q=kidolt tolgy', ['recent']],
    ['q=%25', []],
  ])('filters by %s', async (query, expectedNames) => {
    expect(await listNames(query)).toEqual(expectedNames);
  });

  it('finds a report by assignee and by reference number', async () => {
    expect(await listNames(`assigneeId=${staff.account.id}`)).toEqual(['old']);
    expect(await listNames(`q=${reports.resolved.referenceNumber}`)).toEqual(['resolved']);
  });

  it.each([
    ['newest', 'old'],
    ['oldest', 'recent'],
  ])('pages %s first', async (order, lastName) => {
    const { body } = await staff.get(`/staff/reports?order=${order}&limit=2`);
    expect(await listNames(`order=${order}&cursor=${body.nextCursor}`)).toEqual([lastName]);
  });

  it('lists the markers that match a filter', async () => {
    const { body } = await staff.get('/staff/reports/markers?status=open');
    expect([body.markers.map(getName), body.isTruncated]).toEqual([['recent', 'old'], false]);
  });

  it('exports filtered reports with a description that stays text', async () => {
    const { body } = await staff.get('/staff/reports/export.csv?status=open');
    expect(parse(body, { bom: true, delimiter: ';', columns: true })).toMatchObject([
      { Leírás: `'${FORMULA_DESCRIPTION}`, Kategória: 'Zöldterület' },
      { Sorszám: reports.old.referenceNumber, Felelős: 'Teszt Munkatárs', Lezárva: '' },
    ]);
  });

  it('counts open reports by age and gives the median time to resolve', async () => {
    const [road, lighting, waste, greenery] = (await staff.get('/staff/reports/statistics')).body
      .categories;
    expect([road.openCounts, greenery.openCounts]).toEqual([
      [0, 0, 1, 0],
      [1, 0, 0, 0],
    ]);
    expect(waste.medianResolutionHours).toBeCloseTo(8 * 24, 0);
    expect(lighting.medianResolutionHours).toBeNull();
  });

  it('refuses an assignee who cannot handle reports', async () => {
    const { account } = await backend.signInStaff('editor');
    const path = `/staff/reports/${reports.old.id}/assignee`;
    expect((await staff.put(path, { assigneeId: account.id })).body.code).toBe('invalid_assignee');
  });

  it('records a report that arrived by phone', async () => {
    const { lat, lon } = reports.old;
    const fields = { category: 'other', description: 'Letört pad a téren.', lat, lon };
    const { status, body } = await staff.post('/staff/reports', fields);
    expect([status, body.status, body.reporter]).toEqual([201, 'submitted', null]);
  });
});

describe('reusable replies', () => {
  it('creates, edits under optimistic locking and deletes a reply', async () => {
    const fields = { title: 'Kész', text: 'Kijavítottuk.' };
    const { body: reply } = await staff.post('/staff/report-replies', fields);
    const path = `/staff/report-replies/${reply.id}`;
    await staff.put(path, { ...reply, text: 'A hibát kijavítottuk.' });
    expect((await staff.put(path, reply)).body.code).toBe('version_conflict');
    expect((await staff.get(path)).body.text).toBe('A hibát kijavítottuk.');
    await staff.delete(path);
    expect((await staff.get('/staff/report-replies')).body.items).toEqual([]);
  });
});
