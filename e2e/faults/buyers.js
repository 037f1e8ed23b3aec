import { setTimeout as sleep } from 'node:timers/promises';
import { DECLINED_CARD_NUMBER } from '@kapualj/dev/mocks/payment-ledger';
import { getSuccessBody } from '@kapualj/dev/testing/http-client';
import { createOrderInput, submitCard } from '@kapualj/dev/testing/orders';
import { sql } from '@kapualj/server/database/sql';

/** The body of a success, or `null` for a conflict such as `sold_out`. Any other status throws. */
async function getBodyUnlessConflict(responsePromise) {
  return (await responsePromise).status === 409 ? null : getSuccessBody(responsePromise);
}

async function createOrder({ client, event, random, acknowledgedOrderIds }) {
  const quantities = random.drawItem([[1], [2], [0, 1], [1, 1]]);
  const order = await getBodyUnlessConflict(
    client.post('/orders', createOrderInput(event, ...quantities)),
  );
  if (order) acknowledgedOrderIds.push(order.id);
  return order;
}

const startPayment = async ({ client }, order) =>
  (await getBodyUnlessConflict(client.post(`/orders/${order.id}/payments`)))?.paymentUrl;

/** Half of the buyers close the app before the redirect. */
async function payWithCard({ client, random }, paymentUrl, cardNumber) {
  if (!paymentUrl) return;
  const { pathname, search } = new URL(await submitCard(paymentUrl, cardNumber));
  if (random.drawItem([true, false])) await client.get(pathname + search);
}

const payOrder = async (buyer, order, cardNumber) =>
  payWithCard(buyer, await startPayment(buyer, order), cardNumber);

// The processes run on the system clock, so the order's deadline is moved instead.
async function expireOrder({ client, database }, { id }) {
  await database.execute(sql`UPDATE orders SET expires_at = created_at WHERE id = ${id}`);
  await client.get(`/orders/${id}`);
}

/** A behaviour that opens the payment sheet, lets `interruption` happen, and pays all the same. */
const createLatePayer = (interruption) => async (buyer, order) => {
  const paymentUrl = await startPayment(buyer, order);
  await Promise.all([
    interruption(buyer, order),
    sleep(buyer.random.drawItem([0, 200, 3000])).then(() => payWithCard(buyer, paymentUrl)),
  ]);
};

const abandonOrder = ({ client }, { id }) => client.delete(`/orders/${id}`);

async function replaceOrder(buyer) {
  const order = await createOrder(buyer);
  if (order) await payOrder(buyer, order);
}

async function payAfterDecline(buyer, order) {
  await payOrder(buyer, order, DECLINED_CARD_NUMBER);
  await payOrder(buyer, order);
}

const payThreeTimes = (buyer, order) => Promise.all([1, 2, 3].map(() => payOrder(buyer, order)));

async function payAndRequestRefund(buyer, order) {
  await payOrder(buyer, order);
  await sleep(buyer.random.drawInteger(0, 1000));
  await getBodyUnlessConflict(buyer.clerk.post(`/staff/orders/${order.id}/refund`));
}

// Half of them give their seats back, so that seats change hands for most of the run.
const BEHAVIOURS = [
  payOrder,
  payAfterDecline,
  payThreeTimes,
  payAndRequestRefund,
  payAndRequestRefund,
  abandonOrder,
  expireOrder,
  createLatePayer(abandonOrder),
  createLatePayer(expireOrder),
  createLatePayer(replaceOrder),
];

/** `buyer` is `{client, clerk, database, event, random, acknowledgedOrderIds}`. */
export async function runBuyer(buyer) {
  const behaviour = buyer.random.drawItem(BEHAVIOURS);
  const order = await createOrder(buyer);
  if (order) await behaviour(buyer, order);
}
