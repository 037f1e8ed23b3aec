import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { reportPaymentReturn, startPayment } from '../services/orders';
import { getOrderResource } from '../services/api-resources';
import { useAction } from './useAction';
import { useCachedResource } from './useCachedResource';
import { useInterval } from './useInterval';
import { useIsScreenActive } from './useIsScreenActive';

// A payment that is confirmed in a bank's app never redirects the sheet.
const SHEET_POLL_INTERVAL_MS = 3000;
const IDLE_POLL_INTERVAL_MS = 10_000;

/**
 * An order and its payment. Only the order's status tells the outcome, so it is checked whenever the
 * sheet closes or a request fails. `paymentUrl` is set while the sheet should show.
 */
export function useCheckout(orderId) {
  const services = useServices();
  const { path, ...options } = getOrderResource(orderId);
  const resource = useCachedResource(path, options);
  const isScreenActive = useIsScreenActive();
  const [sheetUrl, setSheetUrl] = useState(null);

  const status = resource.data?.status;
  // A payment that is under way when the order expires can still yield the tickets.
  const paymentUrl = ['pending', 'expired'].includes(status) ? sheetUrl : null;
  const idleIntervalMs = status === 'pending' && IDLE_POLL_INTERVAL_MS;
  useInterval(
    resource.refresh,
    isScreenActive && (paymentUrl ? SHEET_POLL_INTERVAL_MS : idleIntervalMs),
  );

  const statusCheck = useAction(async (returnUrl) => {
    if (returnUrl) await reportPaymentReturn(returnUrl);
    await services.resources.invalidate(path);
  });
  const payment = useAction(() =>
    startPayment(services, orderId).then(setSheetUrl, async (error) => {
      await statusCheck.runAction();
      throw error;
    }),
  );

  function closeSheet(returnUrl) {
    setSheetUrl(null);
    statusCheck.runAction(returnUrl);
  }

  return { resource, payment, statusCheck, paymentUrl, closeSheet };
}
