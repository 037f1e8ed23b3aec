import { orderSchema, paymentStartSchema } from '@kapualj/domain/orders';
import { sendHttpRequest } from './api/http-request';
import { EVENTS, ORDERS, TICKETS, getOrderResource } from './api-resources';

/** After a change to an order, the saved seat counts, orders and tickets are all out of date. */
export const invalidatePurchases = (resources) =>
  Promise.all([EVENTS, ORDERS, TICKETS].map(({ path }) => resources.invalidate(path)));

/** After a timeout the order may exist, so it is looked up before the failure is reported. */
export async function createOrder({ api, resources }, input) {
  const resource = getOrderResource(input.id);
  const order = await api
    .sendRequest('/orders', { method: 'POST', body: input, schema: orderSchema })
    .catch((error) => {
      if (error.code !== 'timeout') throw error;
      return api
        .sendRequest(resource.path, { schema: orderSchema })
        .catch(() => Promise.reject(error));
    })
    .finally(() => void invalidatePurchases(resources));
  resources.setData({ ...resource, ownerId: order.userId }, order);
  return order;
}

/** Resolves to the address of the payment sheet. */
export async function startPayment({ api, resources }, orderId) {
  // The payment can succeed after the app is closed, and data saver would then keep the old list.
  resources.invalidate(TICKETS.path);
  const options = { method: 'POST', schema: paymentStartSchema };
  return (await api.sendRequest(`/orders/${orderId}/payments`, options)).paymentUrl;
}

/** Makes the server query the payment now. The page that it answers with is of no use to the app. */
export const reportPaymentReturn = (returnUrl) => sendHttpRequest(returnUrl).catch(() => {});

export const cancelOrder = ({ api, resources }, orderId) =>
  api
    .sendRequest(`/orders/${orderId}`, { method: 'DELETE' })
    .finally(() => void invalidatePurchases(resources));
