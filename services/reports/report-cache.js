import { createListSchema } from '@kapualj/domain/common-schemas';
import { reportSchema } from '@kapualj/domain/reports';

export const reportListSchema = createListSchema(reportSchema);

/**
 * Puts the server's answer to a write into the cached detail and list, so that the report shows even
 * if the connection ends before the list is fetched again.
 */
export async function cacheReport(resources, ownerId, report) {
  const listResource = { path: '/reports', schema: reportListSchema, ownerId };
  const list = (await resources.readEntry(listResource))?.data ?? { items: [], nextCursor: null };
  const items = [report, ...list.items.filter(({ id }) => id !== report.id)].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  await resources.setData({ path: `/reports/${report.id}`, ownerId }, report);
  await resources.setData(listResource, { ...list, items });
  resources.invalidate('/reports');
}
