import { fileReport, setReportStatus } from '@kapualj/dev/testing/reports';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { beforeEach, describe, expect, it } from 'vitest';

const PUBLIC_FIELDS = ['category', 'createdAt', 'id', 'lat', 'lon', 'status'];

const backend = setUpBackend();
let reporter;
let neighbour;
let staff;
let report;

beforeEach(async () => {
  [reporter, neighbour] = [await backend.signInResident(), await backend.signInResident()];
  staff = await backend.signInStaff('report_handler');
  report = await fileReport(reporter, {
    description: 'Bizalmas leírás.',
    address: 'Bizalmas u. 1.',
  });
});

const getReport = async (client, { id }) => (await client.get(`/reports/${id}`)).body;
const getStaffReport = async ({ id }) => (await staff.get(`/staff/reports/${id}`)).body;
const getInbox = async (client) => (await client.get('/me/notifications')).body.items;
const postAction = ({ id }, action, body) => staff.post(`/staff/reports/${id}/${action}`, body);
const getStatuses = ({ statusHistory }) => statusHistory.map(({ status }) => status);
const getQueueIds = async () =>
  (await staff.get('/staff/reports?status=open')).body.items.map(({ id }) => id);

describe('status changes', () => {
  it('adds each change to the timeline and the inbox, and can reopen a closed report', async () => {
    await setReportStatus(staff, report, 'rejected', 'Nem a kerület útja.');
    await setReportStatus(staff, report, 'in_progress');
    expect((await getReport(reporter, report)).statusHistory).toMatchObject([
      { status: 'submitted' },
      { status: 'rejected', note: 'Nem a kerület útja.' },
      { status: 'in_progress', note: null },
    ]);
    const message = { kind: 'report', url: `/reports/${report.id}` };
    expect(await getInbox(reporter)).toMatchObject([message, message]);
  });

  it.each([
    [{ status: 'submitted' }, 'status'],
    [{ status: 'rejected', note: '  ' }, 'note'],
  ])('refuses %o', async (change, field) => {
    const { status, body } = await postAction(report, 'status', change);
    expect([status, body.errors[0].field]).toEqual([400, field]);
  });

  it('records and announces a change once when it is sent twice at once', async () => {
    const responses = await Promise.all(
      [1, 2].map(() => postAction(report, 'status', { status: 'resolved' })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await getInbox(reporter)).toHaveLength(1);
  });

  it('never gives the resident an internal note or the name of a staff member', async () => {
    await postAction(report, 'notes', { text: 'Belső megjegyzés' });
    const { internalNotes } = await setReportStatus(staff, report, 'accepted');
    expect(internalNotes).toMatchObject([{ text: 'Belső megjegyzés' }]);
    for (const path of ['/reports', `/reports/${report.id}`, '/me/export', '/me/notifications']) {
      const text = JSON.stringify((await reporter.get(path)).body);
      expect(text).toContain(report.id);
      expect(text).not.toMatch(/Belső|Munkatárs/);
    }
  });
});

describe('POST /reports/:id/reopen', () => {
  const reopenReport = (client) =>
    client.post(`/reports/${report.id}/reopen`, { note: 'Ott van.' });

  it('returns a resolved report to the staff queue once, with its history', async () => {
    await setReportStatus(staff, report, 'resolved');
    expect(await getQueueIds()).not.toContain(report.id);
    await reopenReport(reporter);
    const { body } = await reopenReport(reporter);
    expect(getStatuses(body)).toEqual(['submitted', 'resolved', 'submitted']);
    expect(await getQueueIds()).toContain(report.id);
    const { isReopened, statusHistory } = await getStaffReport(report);
    expect([isReopened, statusHistory.at(-1).note]).toEqual([true, 'Ott van.']);
    expect(await getInbox(reporter)).toHaveLength(1);
  });

  it('refuses an unresolved report, and anyone but the reporter', async () => {
    expect((await reopenReport(reporter)).body.code).toBe('report_not_resolved');
    await setReportStatus(staff, report, 'resolved');
    expect((await reopenReport(neighbour)).status).toBe(404);
  });
});

describe('nearby reports and followers', () => {
  it('lists open reports of the category within 150 m, nearest first, with public fields only', async () => {
    const { lat, lon } = report;
    const fileAtOffset = (offset) => fileReport(reporter, { category: 'waste', lat: lat + offset });
    const [farther, nearer, closed] = await Promise.all(
      [0.001, 0.0005, 0, 0.002].map(fileAtOffset),
    );
    await setReportStatus(staff, closed, 'resolved');
    const { body } = await neighbour.get(`/reports/nearby?lat=${lat}&lon=${lon}&category=waste`);
    expect(body.items.map(({ id }) => id)).toEqual([nearer.id, farther.id]);
    expect(Object.keys(body.items[0]).sort()).toEqual(PUBLIC_FIELDS);
  });

  it('gives a follower the status changes and nothing private, until they unfollow', async () => {
    const followPath = `/reports/${report.id}/follow`;
    expect((await getReport(neighbour, report)).code).toBe('not_found');
    for (const client of [neighbour, neighbour, reporter]) await client.put(followPath);
    const { followerCount } = await setReportStatus(staff, report, 'accepted', 'Bizalmas válasz.');
    expect(followerCount).toBe(1);
    expect(getStatuses(await getReport(neighbour, report))).toEqual(['submitted', 'accepted']);
    for (const path of ['/reports', `/reports/${report.id}`, '/me/export', '/me/notifications']) {
      const text = JSON.stringify((await neighbour.get(path)).body);
      expect(text).toContain(report.id);
      expect(text).not.toMatch(new RegExp(`Bizalmas|${reporter.user.id}`));
    }
    await neighbour.delete(followPath);
    await setReportStatus(staff, report, 'resolved');
    expect(await getInbox(neighbour)).toHaveLength(1);
    expect((await neighbour.put(followPath)).body.code).toBe('report_closed');
  });

  it('keeps a report without the person once the reporter and a follower are deleted', async () => {
    await neighbour.put(`/reports/${report.id}/follow`);
    await Promise.all([reporter.delete('/me'), neighbour.delete('/me')]);
    expect(await setReportStatus(staff, report, 'resolved')).toMatchObject({
      userId: null,
      reporter: null,
      followerCount: 0,
    });
  });
});

describe('merging', () => {
  it("mirrors the target's status to the duplicate without its notes, until unmerged", async () => {
    const duplicate = await fileReport(neighbour);
    expect((await getStaffReport(duplicate)).nearbyReports.length).toBeGreaterThan(0);
    await setReportStatus(staff, report, 'accepted');
    await neighbour.put(`/reports/${report.id}/follow`);
    await postAction(duplicate, 'merge', { targetId: report.id });
    expect(await getQueueIds()).not.toContain(duplicate.id);
    await setReportStatus(staff, report, 'resolved', 'Bizalmas válasz.');
    const mirrored = await getReport(neighbour, duplicate);
    expect(getStatuses(mirrored)).toEqual(['submitted', 'accepted', 'resolved']);
    expect(JSON.stringify(mirrored)).not.toContain('Bizalmas');
    expect(await getInbox(neighbour)).toHaveLength(2);
    const change = { status: 'in_progress' };
    expect((await postAction(duplicate, 'status', change)).body.code).toBe('report_merged');
    await postAction(duplicate, 'unmerge');
    expect((await postAction(duplicate, 'status', change)).status).toBe(200);
  });

  it('refuses a merge that would move a report back to submitted', async () => {
    const duplicate = await fileReport(neighbour);
    await setReportStatus(staff, duplicate, 'in_progress');
    const { body } = await postAction(duplicate, 'merge', { targetId: report.id });
    expect(body.code).toBe('merge_target_not_accepted');
    expect(getStatuses(await getReport(neighbour, duplicate))).toEqual([
      'submitted',
      'in_progress',
    ]);
  });

  it('keeps merged reports one level deep and refuses a cycle, simultaneous merges too', async () => {
    const [second, third] = [await fileReport(neighbour), await fileReport(neighbour)];
    await postAction(third, 'merge', { targetId: second.id });
    const responses = await Promise.all([
      postAction(second, 'merge', { targetId: report.id }),
      postAction(report, 'merge', { targetId: third.id }),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
    const { mergedInto } = responses.find(({ status }) => status === 200).body;
    expect((await getStaffReport(mergedInto)).duplicates).toHaveLength(2);
  });
});
