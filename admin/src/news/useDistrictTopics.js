import { useStaffQuery } from '../api/useStaffQuery.js';

/** The topics that an editor can add to an item. Its type stands for the built-in ones. */
export const useDistrictTopics = () =>
  useStaffQuery('/topics').data?.items.filter(({ isBuiltIn }) => !isBuiltIn) ?? [];
