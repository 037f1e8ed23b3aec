import { TICKETS } from '../services/api-resources';
import { useCachedResource } from './useCachedResource';

export const useTickets = () => useCachedResource(TICKETS.path, TICKETS);
