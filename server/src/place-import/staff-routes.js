import { MAX_IMPORT_BYTES } from '@kapualj/domain/limits';
import {
  TEMPLATE_TITLES,
  importOptionsSchema,
  importResultSchema,
} from '@kapualj/domain/place-import';
import { ALL_TAGS } from '../cache/response-cache.js';
import { sendCsv } from '../http/csv.js';
import { createSingleFileForm, readMultipartForm } from '../http/multipart.js';
import { importPlaces } from './import-places.js';
import { createXlsxTemplate } from './import-template.js';

export function registerPlaceImportRoutes(app, context) {
  const multipart = createSingleFileForm(MAX_IMPORT_BYTES);
  const config = { roles: ['editor'] };

  app.post(
    '/places/import',
    {
      config: { ...config, invalidates: [], multipart },
      schema: { querystring: importOptionsSchema, response: { 200: importResultSchema } },
    },
    async (request) => {
      const { files } = await readMultipartForm(request, multipart);
      const result = await importPlaces(context, files[0], request.query);
      // Events show their venue's name and address too.
      if (!request.query.dryRun) await context.responseCache.invalidate([ALL_TAGS]);
      return result;
    },
  );

  app.get('/places/import/template.csv', { config }, (request, reply) =>
    sendCsv(reply, {
      fileName: 'helyek-sablon.csv',
      header: Object.values(TEMPLATE_TITLES),
      rows: [],
    }),
  );

  app.get('/places/import/template.xlsx', { config }, async (request, reply) =>
    reply
      .type('application/vnd.openxmlformats-officedocument.spreadsheetml.sheet')
      .header('content-disposition', 'attachment; filename="helyek-sablon.xlsx"')
      .send(await createXlsxTemplate()),
  );
}
