import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { getSuccessBody } from './http-client.js';

/** A sharp pipeline of a plain image, or with `noiseSigma` of one that compresses badly. */
export const createTestImage = ({ width = 640, height = 480, noiseSigma } = {}) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: '#64748b',
      ...(noiseSigma && { noise: { type: 'gaussian', mean: 128, sigma: noiseSigma } }),
    },
  });

export const createTestPhoto = (options) => createTestImage(options).jpeg().toBuffer();

/** The body of `POST /reports`. `fields` must hold `lat` and `lon`; `photos` are buffers. */
export function createReportForm({ photos = [], ...fields }) {
  const defaults = { id: randomUUID(), category: 'road', description: 'Mély kátyú a zebra előtt.' };
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...defaults, ...fields })) form.append(name, value);
  for (const photo of photos) {
    form.append('photos', new Blob([photo], { type: 'image/jpeg' }), 'photo.jpg');
  }
  return form;
}

/** Files a report as `resident`, by default at the district's centre, and returns it. */
export async function fileReport(resident, fields) {
  const { district } = await getSuccessBody(resident.get('/config'));
  const form = createReportForm({ ...district.center, ...fields });
  return getSuccessBody(resident.post('/reports', form));
}

export const setReportStatus = (staff, { id }, status, note) =>
  getSuccessBody(staff.post(`/staff/reports/${id}/status`, { status, note }));
