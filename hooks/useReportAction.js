import { reportSchema } from '@kapualj/domain/reports';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { cacheReport } from '../services/reports/report-cache';
import { getErrorMessage } from '../utils/error-message';
import { useAction } from './useAction';

const REQUESTS = {
  follow: { method: 'PUT', pathSuffix: 'follow', schema: reportSchema },
  unfollow: { method: 'DELETE', pathSuffix: 'follow' },
  reopen: { method: 'POST', pathSuffix: 'reopen', schema: reportSchema },
};

/** `runAction(body)` sends `follow`, `unfollow` or `reopen`, and calls `onSuccess` if that works. */
export function useReportAction(reportId, actionName, onSuccess) {
  const { api, resources } = useServices();
  const userId = useSession().user?.id;

  const { runAction, isPending, error } = useAction(async (body) => {
    const { pathSuffix, ...options } = REQUESTS[actionName];
    const report = await api.sendRequest(`/reports/${reportId}/${pathSuffix}`, {
      ...options,
      body,
    });
    if (report) await cacheReport(resources, userId, report);
    await onSuccess();
  });
  return { runAction, isPending, errorText: error && getErrorMessage(error, 'reports') };
}
