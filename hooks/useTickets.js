import { TICKETS } from '../services/ticket-resources';
import { useCachedResource } from './useCachedResource';

export const useTickets = () => useCachedResource(TICKETS.path, TICKETS);
