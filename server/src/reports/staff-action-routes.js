import { createListSchema, idParamsSchema, idSchema } from '@kapualj/domain/common-schemas';
import {
  internalNoteInputSchema,
  staffReportSchema,
  statusChangeSchema,
} from '@kapualj/domain/staff-reports';
import { z } from 'zod';
import { changeReportStatus, mergeReport, unmergeReport } from './report-workflow.js';
import { STAFF_ROUTE_CONFIG as config } from './staff-access.js';
import { addInternalNote, assignReport, listAssignees } from './staff-casework.js';
import { getStaffReport } from './staff-queue.js';

const assigneesSchema = createListSchema(z.object({ id: idSchema, displayName: z.string() }));

const ACTIONS = [
  ['POST', 'status', changeReportStatus, statusChangeSchema],
  ['PUT', 'assignee', assignReport, z.object({ assigneeId: idSchema.nullable() })],
  ['POST', 'notes', addInternalNote, internalNoteInputSchema],
  ['POST', 'merge', mergeReport, z.object({ targetId: idSchema })],
  ['POST', 'unmerge', unmergeReport],
];

/** Each action answers with the report as it then stands. */
export function registerReportActionRoutes(app, context) {
  for (const [method, name, runAction, body] of ACTIONS) {
    app.route({
      method,
      url: `/reports/:id/${name}`,
      config,
      schema: {
        params: idParamsSchema,
        ...(body && { body }),
        response: { 200: staffReportSchema },
      },
      async handler(request) {
        const { id } = request.params;
        await runAction(context, id, { ...request.body, authorName: request.staff.displayName });
        return getStaffReport(context, id);
      },
    });
  }

  app.get(
    '/report-assignees',
    { config, schema: { response: { 200: assigneesSchema } } },
    async () => ({ items: await listAssignees(context), nextCursor: null }),
  );
}
