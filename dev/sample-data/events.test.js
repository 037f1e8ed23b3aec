import { expect, it } from 'vitest';
import { setUpBackend } from '../testing/vitest-backend.js';
import { seedSampleData } from './index.js';

const backend = setUpBackend({ seedDatabase: seedSampleData });

const listEvents = async () => (await backend.guest.get('/events')).body.items;

it('has a last seat, free entry, free tickets and a sold-out event', async () => {
  const events = await listEvents();
  const ticketTypes = events.flatMap((event) => event.ticketTypes);
  expect(ticketTypes.map(({ remainingCount }) => remainingCount)).toContain(1);
  expect(ticketTypes.map(({ priceHuf }) => priceHuf)).toContain(0);
  expect(events.map((event) => event.ticketTypes.length)).toContain(0);
  expect(events.map(({ status }) => status)).toContain('sold_out');
});

it('has sample orders that the payment mock can refund', async () => {
  const { id } = (await listEvents()).find(({ status }) => status === 'sold_out');
  const clerk = await backend.signInStaff('box_office');
  const { body } = await clerk.post(`/staff/events/${id}/cancel`);
  await backend.waitForIdleQueue();
  const payments = backend.mocks.payment.listPayments();
  expect(body.refundHuf).toBe(168_000);
  expect(payments.reduce((sum, { refundedHuf }) => sum + refundedHuf, 0)).toBe(168_000);
});
