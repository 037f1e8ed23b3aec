import { ORDERS } from '../services/api-resources';
import { useCachedResource } from './useCachedResource';
import { useNow } from './useNow';

/** The resource of the user's latest orders, with them as `orders` and the payable `pendingOrders`. */
export function useOrders() {
  const resource = useCachedResource(ORDERS.path, ORDERS);
  const now = useNow();
  const orders = resource.data?.items ?? [];
  const pendingOrders = orders.filter(
    ({ status, expiresAt }) => status === 'pending' && new Date(expiresAt) > now,
  );
  return { ...resource, orders, pendingOrders };
}
