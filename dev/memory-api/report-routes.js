import { readFile } from 'node:fs/promises';
import { isInsideBoundary } from '@kapualj/domain/geo';
import { assertFound, createFieldError } from '@kapualj/server/http/api-error';
import { readReportUpload } from '@kapualj/server/reports/report-upload';
import { RESIDENT_ACCESS, createList, getRecord } from './records.js';

export function registerReportRoutes(app, context) {
  const photosByReport = new Map();

  function storeReport(session, fields, photos) {
    const createdAt = context.clock.now();
    const report = {
      address: null,
      ...fields,
      userId: session.user.id,
      referenceNumber: `${createdAt.getFullYear()}/${String(photosByReport.size + 1).padStart(4, '0')}`,
      photos: photos.map(
        (_, index) => `${context.settings.publicUrl}/reports/${fields.id}/photos/${index}`,
      ),
      relation: 'reporter',
      status: 'submitted',
      statusHistory: [{ status: 'submitted', at: createdAt, note: null }],
      createdAt,
    };
    photosByReport.set(report, photos);
    session.reports.unshift(report);
  }

  app.post('/reports', RESIDENT_ACCESS, (request, reply) =>
    readReportUpload(request, async (fields, photoPaths) => {
      const { session } = request;
      if (!isInsideBoundary(fields, context.districtMap.boundary)) {
        throw createFieldError('lat', 'the position is outside the district', 'outside_district');
      }
      const photos = await Promise.all(photoPaths.map((photoPath) => readFile(photoPath)));
      if (!session.reports.some(({ id }) => id === fields.id)) {
        storeReport(session, fields, photos);
        reply.code(201);
      }
      return getRecord(session.reports, fields.id);
    }),
  );
  app.get('/reports', RESIDENT_ACCESS, async ({ session }) => createList(session.reports));
  app.get('/reports/nearby', RESIDENT_ACCESS, async () => createList([]));
  app.get('/reports/:id', RESIDENT_ACCESS, async ({ session, params }) =>
    getRecord(session.reports, params.id),
  );
  app.get('/reports/:id/photos/:index', RESIDENT_ACCESS, ({ session, params }, reply) => {
    const photos = photosByReport.get(getRecord(session.reports, params.id));
    reply.type('image/jpeg').send(assertFound(photos[Number(params.index)]));
  });
}
