import { randomUUID } from 'node:crypto';
import { getDayEnd, getDayStart } from '@kapualj/domain/budapest-time';
import { eventQuerySchema, hasEventEnded } from '@kapualj/domain/events';
import { orderInputSchema } from '@kapualj/domain/orders';
import { assertFound } from '@kapualj/server/http/api-error';
import { createNotPendingError } from '@kapualj/server/orders/own-orders';
import { CALLBACK_PATH, RETURN_PATH } from '@kapualj/server/payments/start-payment';
import { createOrder, issueTickets } from './orders.js';
import { RESIDENT_ACCESS, createList, getRecord } from './records.js';
import { addAvailability, expirePendingOrders } from './seats.js';

function matchesQuery(event, { from, to, category, price, placeId }, now) {
  const isPaid = event.ticketTypes.some(({ priceHuf }) => priceHuf > 0);
  return (
    !hasEventEnded(event, from ? getDayStart(from) : now) &&
    (!to || new Date(event.startsAt) < getDayEnd(to)) &&
    (!category || event.category === category) &&
    (!price || isPaid === (price === 'paid')) &&
    (!placeId || event.placeId === placeId)
  );
}

export function registerOrderRoutes(app, context) {
  const { state, settings, gateways, clock } = context;
  const paymentsByRef = new Map();
  const listOrders = ({ session }) =>
    state.orders.filter(({ userId }) => userId === session.user.id);
  const listEvents = () => state.events.map((event) => addAvailability(event, state.orders));

  function getPendingOrder(request) {
    const order = getRecord(listOrders(request), request.params.id);
    if (order.status !== 'pending') throw createNotPendingError(order);
    return order;
  }

  async function startPayment(session, order) {
    const payment = { orderId: order.id, paymentId: randomUUID(), amountHuf: order.totalHuf };
    const startedPayment = await gateways.payment.startPayment({
      ...payment,
      title: order.event.title,
      items: order.items,
      windowMs: order.expiresAt - clock.now(),
      returnUrl: `${settings.publicUrl}${RETURN_PATH}`,
      callbackUrl: `${settings.publicUrl}${CALLBACK_PATH}`,
    });
    paymentsByRef.set(startedPayment.paymentRef, { ...payment, ...startedPayment, session, order });
    Object.assign(order, { paymentRef: startedPayment.paymentRef, lastPaymentStatus: 'pending' });
  }

  async function checkPayment({ query }) {
    const payment = assertFound(paymentsByRef.get(gateways.payment.readPaymentRef(query)));
    const { session, order } = payment;
    if (order.status === 'pending') {
      const { status } = await gateways.payment.getPaymentState(payment);
      order.lastPaymentStatus = status;
      if (status === 'succeeded' && order.status === 'pending')
        issueTickets(context, session, order);
    }
    return 'Visszatérhet a Kapualj alkalmazásba.';
  }

  app.addHook('onRequest', async () => expirePendingOrders(context));
  app.get('/events', { schema: { querystring: eventQuerySchema } }, async ({ query }) =>
    createList(listEvents().filter((event) => matchesQuery(event, query, clock.now()))),
  );
  app.get('/events/:id', async ({ params }) => getRecord(listEvents(), params.id));
  app.get('/event-categories', async () =>
    createList([...new Set(state.events.map(({ category }) => category))].sort()),
  );

  app.post(
    '/orders',
    { ...RESIDENT_ACCESS, schema: { body: orderInputSchema } },
    async (request, reply) =>
      listOrders(request).find(({ id }) => id === request.body.id) ??
      reply.code(201).send(createOrder(context, request.session, request.body)),
  );
  app.get('/orders', RESIDENT_ACCESS, async (request) => createList(listOrders(request)));
  app.get('/orders/:id', RESIDENT_ACCESS, async (request) =>
    getRecord(listOrders(request), request.params.id),
  );
  app.delete('/orders/:id', RESIDENT_ACCESS, (request, reply) => {
    getPendingOrder(request).status = 'failed';
    reply.code(204).send();
  });
  app.post('/orders/:id/payments', RESIDENT_ACCESS, async (request) => {
    const order = getPendingOrder(request);
    if (!['pending', 'declined'].includes(order.lastPaymentStatus))
      await startPayment(request.session, order);
    return { paymentUrl: paymentsByRef.get(order.paymentRef).paymentUrl };
  });
  app.post(CALLBACK_PATH, checkPayment).get(RETURN_PATH, checkPayment);
  app.get('/tickets', RESIDENT_ACCESS, async ({ session }) => createList(session.tickets));
}
