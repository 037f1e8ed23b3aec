import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  createTestImage,
  createTestPhoto,
  fileReport,
  setReportStatus,
} from '@kapualj/dev/testing/reports';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { MAX_PHOTO_BYTES } from '@kapualj/domain/reports';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

const { REAL_DATA_DIR } = process.env;
const backend = setUpBackend();
let resident;
let staff;

beforeEach(async () => {
  resident = await backend.signInResident();
  staff = await backend.signInStaff('report_handler');
});

async function uploadAndDownload(photo) {
  const { photos } = await fileReport(resident, { photos: [photo] });
  return (await resident.get(photos[0])).body;
}

async function expectCleanPhoto(content, expectedSize) {
  const { format, width, height, exif, xmp, iptc, icc } = await sharp(content).metadata();
  expect([format, width, height]).toEqual(['jpeg', ...expectedSize]);
  expect([exif, xmp, iptc, icc].filter(Boolean)).toEqual([]);
  expect(content.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
}

const getPixels = (content, size) =>
  sharp(content).resize(size, size, { fit: 'fill' }).greyscale().raw().toBuffer();

describe('report photos', () => {
  it('serves a photo with GPS tags and orientation 6 upright and untagged to all', async () => {
    const photo = await createTestImage({ width: 1200, height: 1800 })
      .extend({ left: 1200, background: '#ffffff' })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 30/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const report = await fileReport(resident, { photos: [photo] });
    const staffReport = (await staff.get(`/staff/reports/${report.id}`)).body;
    const responses = [
      await resident.get(report.photos[0]),
      await staff.get(staffReport.photos[0]),
    ];
    for (const { body, headers } of responses) {
      await expectCleanPhoto(body, [1200, 1600]);
      const isWhite = [...(await getPixels(body, 2))].map((value) => value > 190);
      expect(isWhite).toEqual([true, true, false, false]);
      expect(headers.get('cache-control')).toContain('private');
    }
  });

  it('fits an image of pure noise into 500 KB', async () => {
    const photo = await createTestPhoto({ width: 1600, height: 1600, noiseSigma: 200 });
    expect((await uploadAndDownload(photo)).length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  });

  it('refuses a photo to a guest, a follower and staff of another role', async () => {
    const { id, photos } = await fileReport(resident, { photos: [await createTestPhoto()] });
    const follower = await backend.signInResident();
    const editor = await backend.signInStaff('editor');
    await follower.put(`/reports/${id}/follow`);
    expect((await backend.guest.get(photos[0])).status).toBe(401);
    expect((await follower.get(photos[0])).status).toBe(404);
    expect((await editor.get(`/staff/reports/${id}/photos/0`)).status).toBe(403);
  });

  it('deletes photos a year after their report was closed, and keeps those of open ones', async () => {
    const photos = [await createTestPhoto()];
    const closedReport = await fileReport(resident, { photos });
    const openReport = await fileReport(resident, { photos });
    await setReportStatus(staff, closedReport, 'resolved');
    await backend.advanceClock(366 * 24 * 60);
    staff = await backend.signInStaff('report_handler');
    expect((await staff.get(`/staff/reports/${closedReport.id}`)).body.photos).toEqual([]);
    expect((await staff.get(`/staff/reports/${closedReport.id}/photos/0`)).status).toBe(404);
    expect((await staff.get(`/staff/reports/${openReport.id}/photos/0`)).status).toBe(200);
  });
});

describe.skipIf(!REAL_DATA_DIR)('photos from real cameras', () => {
  const readPhoto = (name) => readFile(path.join(REAL_DATA_DIR, 'photos', name));

  it.each([3, 6, 8])('turns orientation %i into the same picture as 1', async (orientation) => {
    const expectedPixels = await getPixels(await readPhoto('Portrait_1.jpg'), 4);
    const content = await uploadAndDownload(await readPhoto(`Portrait_${orientation}.jpg`));
    await expectCleanPhoto(content, [1067, 1600]);
    const pixels = [...(await getPixels(content, 4))];
    const differences = pixels.map((value, index) => Math.abs(value - expectedPixels[index]));
    expect(Math.max(...differences)).toBeLessThan(10);
  });

  it.each([
    ['gps.jpg', [640, 480]],
    ['gps.heic', [1239, 1600]],
  ])('removes the tags of %s', async (name, expectedSize) => {
    await expectCleanPhoto(await uploadAndDownload(await readPhoto(name)), expectedSize);
  });

  it('refuses a HEIC file whose header is intact and whose image data is cut off', async () => {
    const photo = (await readPhoto('gps.heic')).subarray(0, 100_000);
    await expect(uploadAndDownload(photo)).rejects.toThrow('not_an_image');
  });
});
