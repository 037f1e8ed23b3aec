import { useReportQueue } from '../context/ReportQueueContext';
import { reportListSchema } from '../services/reports/report-cache';
import { usePagedResource } from './usePagedResource';

/** The user's reports as a paged resource, whose `items` start with the unsent ones. */
export function useReports() {
  const { unsentReports } = useReportQueue();
  const resource = usePagedResource('/reports', { schema: reportListSchema, isPrivate: true });
  // After a lost response, a report is both on the server and still in the queue.
  const storedIds = new Set(resource.items.map(({ id }) => id));
  const localReports = unsentReports.filter(({ id }) => !storedIds.has(id));
  return { ...resource, items: [...localReports, ...resource.items] };
}
