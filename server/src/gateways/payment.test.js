import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { createPaymentMock } from '@kapualj/dev/mocks/payment';
import Fastify from 'fastify';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createPaymentGateway } from './payment.js';

const app = Fastify({ forceCloseConnections: true });
const paymentMock = createPaymentMock({ getBaseUrl: () => app.listeningOrigin });

beforeAll(async () => {
  paymentMock.registerRoutes(app);
  await app.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => app.close());

function createGateway(overrides) {
  const { PAYMENT_URL, PAYMENT_POS_KEY, PAYMENT_PAYEE } = paymentMock.getEnvironment();
  return createPaymentGateway({
    url: PAYMENT_URL,
    posKey: PAYMENT_POS_KEY,
    payee: PAYMENT_PAYEE,
    ...overrides,
  });
}

const createPayment = () => ({
  orderId: randomUUID(),
  paymentId: randomUUID(),
  amountHuf: 7000,
  title: 'Próbakoncert',
  items: [{ name: 'Felnőtt', qty: 2, priceHuf: 3500 }],
  // Below the shortest window that Barion accepts.
  windowMs: 1500,
  returnUrl: `${app.listeningOrigin}/return`,
  callbackUrl: `${app.listeningOrigin}/callback`,
});

it('sends whole forints and reads its own transaction, not the fee', async () => {
  const payment = createPayment();
  const startedPayment = await createGateway().startPayment(payment);
  expect(await createGateway().getPaymentState({ ...payment, ...startedPayment })).toMatchObject({
    amountHuf: 7000,
    refundedHuf: 0,
  });
});

it("refuses the state of another order's payment", async () => {
  const startedPayment = await createGateway().startPayment(createPayment());
  await expect(
    createGateway().getPaymentState({ ...createPayment(), ...startedPayment }),
  ).rejects.toThrow('PaymentRequestId');
});

it('keeps the POSKey, which an error response echoes, out of the error', async () => {
  const error = await createGateway({ posKey: 'secret-key' })
    .startPayment(createPayment())
    .catch((cause) => cause);
  expect(error.message).toContain('AuthenticationFailed');
  expect(inspect(error, { depth: null })).not.toContain('secret-key');
});

it('reads a payment identifier with or without hyphens', () => {
  const guid = randomUUID();
  expect(createGateway().readPaymentRef({ paymentId: guid.toUpperCase() })).toBe(
    guid.replaceAll('-', ''),
  );
  expect(createGateway().readPaymentRef({ paymentId: 'a\0' })).toBeUndefined();
});
