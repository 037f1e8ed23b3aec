import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { deriveAvailability, getLowestPriceHuf } from './events.js';
import { countTickets, getMaxQuantity, hasSeatsForItems } from './orders.js';

const createEvent = (sharedCount, remainingCounts) =>
  deriveAvailability({
    capacity: sharedCount === null ? null : sharedCount + 5,
    sold: 5,
    ticketTypes: remainingCounts.map((remainingCount, id) => ({
      id,
      priceHuf: (id + 1) * 1000,
      capacity: remainingCount + 1,
      sold: 1,
    })),
  });

describe('getMaxQuantity', () => {
  it.each([
    ['the last seat', null, [1, 50], 0, 1],
    ['the order limit', null, [50, 50], 0, 10],
    ['the order limit less the other items', null, [50, 50], 7, 3],
    ['the shared capacity less the other items', 4, [50, 50], 3, 1],
    ['zero when the other items no longer fit', 2, [50, 50], 3, 0],
  ])('is %s', (caseName, sharedCount, remainingCounts, otherQty, expectedQty) => {
    const event = createEvent(sharedCount, remainingCounts);
    const items = [
      { ticketTypeId: 0, qty: 1 },
      { ticketTypeId: 1, qty: otherQty },
    ];
    expect(getMaxQuantity(event, event.ticketTypes[0], items)).toBe(expectedQty);
  });
});

describe('hasSeatsForItems', () => {
  it('holds exactly when the order limit and both capacities are respected', () => {
    const lineArbitrary = fc.record({
      remainingCount: fc.nat(8),
      qty: fc.integer({ min: 1, max: 5 }),
    });
    const linesArbitrary = fc.array(lineArbitrary, { minLength: 1, maxLength: 3 });
    fc.assert(
      fc.property(fc.option(fc.nat(12)), linesArbitrary, (sharedCount, lines) => {
        const event = createEvent(
          sharedCount,
          lines.map((line) => line.remainingCount),
        );
        const items = lines.map(({ qty }, ticketTypeId) => ({ ticketTypeId, qty }));
        expect(hasSeatsForItems(event, items)).toBe(
          lines.every(({ qty, remainingCount }) => qty <= remainingCount) &&
            countTickets(items) <= Math.min(10, sharedCount ?? Infinity),
        );
      }),
      { numRuns: 500 },
    );
  });
});

describe('deriveAvailability', () => {
  it.each([
    ['scheduled', null, [], 0],
    ['scheduled', null, [0, 1], 2000],
    ['sold_out', null, [0, 0], 1000],
    ['sold_out', 0, [5, 5], 1000],
  ])('is %s with %j shared and %j own seats', (status, sharedCount, remainingCounts, priceHuf) => {
    const event = createEvent(sharedCount, remainingCounts);
    expect([event.status, getLowestPriceHuf(event)]).toEqual([status, priceHuf]);
  });
});
