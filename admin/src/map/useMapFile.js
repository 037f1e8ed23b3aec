import { useQuery } from '@tanstack/react-query';
import { sendRequest } from '../api/request.js';

export const useMapFile = (fileName) =>
  useQuery({
    queryKey: ['map', fileName],
    queryFn: () => sendRequest(`/map/${fileName}`),
    staleTime: 'static',
  });
