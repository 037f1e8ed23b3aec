import { countTickets } from '@kapualj/domain/orders';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getSelectedItems } from './ticket-selection';

const createEvent = (remainingCounts, remainingCount = null) => ({
  remainingCount,
  ticketTypes: remainingCounts.map((count, id) => ({ id, priceHuf: 1000, remainingCount: count })),
});

it('starts with one ticket of the first type that is not sold out', () => {
  expect(getSelectedItems(createEvent([0, 5, 5]), null)).toMatchObject([
    { ticketTypeId: 1, qty: 1 },
  ]);
  expect(getSelectedItems(createEvent([0]), null)).toEqual([]);
});

it('keeps as much of a selection as the remaining seats and the order limit allow', () => {
  const counts = fc.array(fc.nat(12), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(
      counts,
      counts,
      fc.option(fc.nat(12)),
      (remainingCounts, quantities, sharedCount) => {
        const items = getSelectedItems(createEvent(remainingCounts, sharedCount), quantities);
        const limits = quantities.map((qty, id) => Math.min(qty, remainingCounts[id]));
        const limitSum = limits.reduce((sum, limit) => sum + limit);
        expect(countTickets(items)).toBe(Math.min(limitSum, sharedCount ?? Infinity, 10));
        for (const { ticketTypeId, qty } of items)
          expect(qty).toBeLessThanOrEqual(limits[ticketTypeId]);
      },
    ),
  );
});
