import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createReportForm,
  createTestImage,
  createTestPhoto,
  fileReport,
} from '@kapualj/dev/testing/reports';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { MAX_IMAGE_BYTES } from '@kapualj/domain/limits';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { sql } from '../database/sql.js';
import { createTemporaryPath, deleteAbandonedFiles } from './temporary-files.js';

const backend = setUpBackend({ environment: { LOG_LEVEL: 'silent' } });
const photo = await createTestPhoto({ noiseSigma: 20 });
let resident;
let temporaryDirectory;

beforeEach(async () => {
  resident = await backend.signInResident();
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'kapualj-test-'));
  vi.stubEnv('TMPDIR', temporaryDirectory);
});

const waitForTemporaryFileCount = (count) =>
  expect.poll(() => readdir(temporaryDirectory), { timeout: 60_000 }).toHaveLength(count);

afterEach(async () => {
  vi.unstubAllEnvs();
  await waitForTemporaryFileCount(0);
  await rm(temporaryDirectory, { recursive: true });
});

const createForm = (fields) =>
  createReportForm({ ...backend.context.districtMap.center, ...fields });
const uploadReport = (fields, client = resident) => client.post('/reports', createForm(fields));
const listReports = async () => (await resident.get('/reports')).body.items;
const setReportsEnabled = (isEnabled) =>
  backend.database.execute(sql`
    UPDATE district_settings
    SET content = jsonb_set(content, '{features,reports}', ${String(isEnabled)})`);

describe('POST /reports', () => {
  it('stores a report with the next reference number and a timeline', async () => {
    const first = await fileReport(resident);
    const { status, body } = await uploadReport({ category: 'waste', photos: [photo, photo] });
    expect(status).toBe(201);
    expect(body).toMatchObject({
      userId: resident.user.id,
      category: 'waste',
      address: expect.stringMatching(/utca|tér/),
      status: 'submitted',
      statusHistory: [{ status: 'submitted', at: body.createdAt, note: null }],
    });
    expect(body.photos).toHaveLength(2);
    expect(body.referenceNumber).toMatch(/^20\d\d\/\d{4}$/);
    expect(body.referenceNumber > first.referenceNumber).toBe(true);
  });

  it('stores one report when an upload is repeated, simultaneously too', async () => {
    const fields = { id: randomUUID(), photos: [photo] };
    const responses = await Promise.all([1, 2, 3, 4].map(() => uploadReport(fields)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
    expect(await listReports()).toEqual([responses[0].body]);
  });

  it('acknowledges a repeat but refuses a new report while the feature is off', async () => {
    const { id } = await fileReport(resident);
    await setReportsEnabled(false);
    const [repeat, refusal] = [await uploadReport({ id }), await uploadReport()];
    await setReportsEnabled(true);
    expect([repeat.status, refusal.body.code]).toEqual([200, 'feature_disabled']);
  });

  it("returns a 409 that reveals nothing for another user's id", async () => {
    const { id } = await fileReport(resident, { description: 'Titkos leírás a kátyúról.' });
    const { status, body } = await uploadReport({ id }, await backend.signInResident());
    expect([status, body.code]).toEqual([409, 'id_conflict']);
    expect(JSON.stringify(body)).not.toContain('Titkos');
  });

  it('accepts 30 of 33 simultaneous reports, still acknowledges repeats, and more a day later', async () => {
    const responses = await Promise.all(Array.from({ length: 33 }, () => uploadReport()));
    const refusals = responses.filter(({ status }) => status !== 201);
    expect(refusals.map(({ body }) => body.code)).toEqual(Array(3).fill('report_limit_reached'));
    expect((await uploadReport({ id: (await listReports())[0].id })).status).toBe(200);
    await backend.advanceClock(24 * 60 + 1);
    const nextSession = await backend.signInResident(resident.user.authId.split(':')[1]);
    expect((await uploadReport({}, nextSession)).status).toBe(201);
  });

  it('counts a line break and an emoji as one character, and reads a decimal comma', async () => {
    const { lat } = backend.context.districtMap.center;
    const description = `${'a\n'.repeat(400)}${'🚧'.repeat(200)}`;
    const { body } = await uploadReport({ description, lat: String(lat).replace('.', ',') });
    expect(body).toMatchObject({ description, lat });
  });

  it.each([
    ['description', { description: '  rövid      ' }, 'validation_failed'],
    ['description', { description: 'a'.repeat(1001) }, 'validation_failed'],
    ['description', { description: 'Kátyú az \0 úton' }, 'validation_failed'],
    ['category', { category: 'noise' }, 'validation_failed'],
    ['id', { id: '1' }, 'validation_failed'],
    ['lon', { lon: '' }, 'validation_failed'],
    ['lat', { lat: 46.25, lon: 20.15 }, 'outside_district'],
  ])('names an invalid %s and stores nothing', async (field, fields, code) => {
    const { status, body } = await uploadReport(fields);
    expect([status, body.code, body.errors[0].field]).toEqual([400, code, field]);
    expect(await listReports()).toEqual([]);
  });

  it.each([
    ['a fourth photo', () => [photo, photo, photo], 'too_many_files'],
    ['a text file', () => [Buffer.from('nem kép')], 'not_an_image'],
    ['an empty file', () => [Buffer.alloc(0)], 'not_an_image'],
    ['an SVG', () => [Buffer.from('<svg width="9" height="9"/>')], 'not_an_image'],
    ['a truncated JPEG', () => [photo.subarray(0, photo.length / 2)], 'not_an_image'],
    ['a file over 15 MB', () => [Buffer.alloc(MAX_IMAGE_BYTES + 1, photo)], 'file_too_large'],
    [
      'an image over 50 megapixels',
      async () => [await createTestImage({ width: 8000, height: 6300 }).jpeg().toBuffer()],
      'image_too_large',
    ],
  ])('refuses %s and stores nothing', async (caseName, createFiles, code) => {
    const { body } = await uploadReport({ photos: [photo, ...(await createFiles())] });
    expect(body.code).toBe(code);
    expect(await listReports()).toEqual([]);
  });

  it('answers 503, which the app retries, when it cannot write a temporary file', async () => {
    vi.stubEnv('TMPDIR', path.join(temporaryDirectory, 'missing'));
    expect((await uploadReport({ photos: [photo] })).status).toBe(503);
  });

  it('stores the retry of an upload that is stalled halfway, and nothing of the stalled one', async () => {
    const fields = { id: randomUUID(), photos: [photo] };
    const encodedForm = new Response(createForm(fields));
    const headers = { ...resident.headers, ...Object.fromEntries(encodedForm.headers) };
    const content = Buffer.from(await encodedForm.arrayBuffer());
    const stalledRequest = createRequest(`${backend.url}/reports`, { method: 'POST', headers });
    await new Promise((resolve) => stalledRequest.write(content.subarray(0, -1000), resolve));
    await waitForTemporaryFileCount(1);
    expect((await uploadReport(fields)).status).toBe(201);
    await once(stalledRequest.destroy(), 'error');
    expect(await listReports()).toMatchObject([{ id: fields.id, photos: [expect.any(String)] }]);
  });
});

describe('deleteAbandonedFiles', () => {
  it('deletes old uploads, and keeps recent ones and other files', async () => {
    const [oldPath, recentPath] = [createTemporaryPath(), createTemporaryPath()];
    const otherPath = path.join(temporaryDirectory, 'other');
    for (const filePath of [oldPath, recentPath, otherPath]) await writeFile(filePath, '');
    for (const filePath of [oldPath, otherPath]) await utimes(filePath, 0, 0);
    await deleteAbandonedFiles();
    expect((await readdir(temporaryDirectory)).sort()).toEqual([
      path.basename(recentPath),
      'other',
    ]);
    for (const filePath of [recentPath, otherPath]) await rm(filePath);
  });
});
