import { reportSchema } from '@kapualj/domain/reports';
import { useCachedResource } from './useCachedResource';
import { useReports } from './useReports';

/** A report on the server. The cached list stands in where its copy is the only or the newer one. */
export function useReport(id) {
  const list = useReports();
  const detail = useCachedResource(`/reports/${encodeURIComponent(id)}`, {
    schema: reportSchema,
    isPrivate: true,
    // A photo request cannot refresh an expired access token, so this request has to.
    isLive: true,
  });
  const listedReport = list.items.find((report) => report.id === id);
  if (!listedReport || detail.updatedAt >= list.updatedAt) return detail;
  const { isOffline, updatedAt } = list;
  return { ...detail, data: listedReport, error: undefined, isOffline, updatedAt };
}
