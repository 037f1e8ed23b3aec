import { useStaffQuery } from '../api/useStaffQuery.js';

export function useAssigneeChoices() {
  const accounts = useStaffQuery('/report-assignees').data?.items ?? [];
  return accounts.map(({ id, displayName }) => ({ id, name: displayName }));
}
