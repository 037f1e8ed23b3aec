import { useQuery } from '@tanstack/react-query';
import { sendStaffRequest } from './request.js';

/** Reads `path` under `/staff`. The options other than `query` are those of `useQuery`. */
export const useStaffQuery = (path, { query, ...options } = {}) =>
  useQuery({
    queryKey: ['staff', path, query],
    queryFn: () => sendStaffRequest(path, { query }),
    ...options,
  });
