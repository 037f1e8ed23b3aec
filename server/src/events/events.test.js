import { createTestEvent, createTicketType } from '@kapualj/dev/testing/events';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { beforeAll, describe, expect, it } from 'vitest';

const backend = setUpBackend({ startTime: '2027-03-20T12:00:00Z' });

// Budapest moves from UTC+1 to UTC+2 on 2027-03-28.
const EVENT_INPUTS = {
  past: { startsAt: '2027-03-19T18:00:00+01:00', category: 'Film' },
  running: {
    startsAt: '2027-03-01T10:00:00+01:00',
    endsAt: '2027-04-30T18:00:00+02:00',
    category: 'Kiállítás',
    ticketTypes: [],
  },
  untilMidnight: { startsAt: '2027-03-27T22:00:00+01:00', category: 'Ünnep' },
  pastMidnight: { startsAt: '2027-03-27T23:00:00+01:00', category: 'Zene' },
  lateEvening: {
    startsAt: '2027-03-28T23:30:00+02:00',
    ticketTypes: [createTicketType({ priceHuf: 0 })],
  },
  nextDay: { startsAt: '2027-03-29T00:00:00+02:00' },
  draft: { startsAt: '2027-03-28T12:00:00+02:00', category: 'Titkos', isDraft: true },
};
const events = {};

beforeAll(async () => {
  for (const [title, input] of Object.entries(EVENT_INPUTS)) {
    events[title] = await createTestEvent(backend, { title, ...input });
  }
});

const getTitles = ({ items }) => items.map(({ title }) => title);
const listEvents = async (query) => (await backend.guest.get(`/events?${query}`)).body;

describe('GET /events', () => {
  it.each([
    ['', ['running', 'untilMidnight', 'pastMidnight', 'lateEvening', 'nextDay']],
    ['from=2027-03-28&to=2027-03-28', ['running', 'pastMidnight', 'lateEvening']],
    ['from=2027-03-19&to=2027-03-19', ['running', 'past']],
    ['price=free', ['running', 'lateEvening']],
    ['price=paid&category=Koncert&from=&to=', ['nextDay']],
  ])('filters by "%s"', async (query, expectedTitles) => {
    expect(getTitles(await listEvents(query))).toEqual(expectedTitles);
  });

  it('filters by place, and lists what the detail route returns', async () => {
    const { id, placeId } = events.nextDay;
    const { body } = await backend.guest.get(`/events/${id}`);
    expect((await listEvents(`placeId=${placeId}`)).items).toEqual([body]);
    expect(body).toMatchObject({
      startsAt: '2027-03-28T22:00:00.000Z',
      status: 'scheduled',
      place: { id: placeId, name: 'Próba Közösségi Ház' },
      ticketTypes: [{ priceHuf: 3500, remainingCount: 100 }],
    });
  });

  it('pages without gaps or duplicates', async () => {
    const firstPage = await listEvents('limit=3');
    const secondPage = await listEvents(`limit=3&cursor=${firstPage.nextCursor}`);
    expect([...firstPage.items, ...secondPage.items]).toEqual((await listEvents('')).items);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('names the field of an impossible date', async () => {
    expect(await listEvents('from=2027-02-30')).toMatchObject({
      status: 400,
      errors: [{ field: 'from' }],
    });
  });
});

it('does not serve a draft', async () => {
  expect((await backend.guest.get(`/events/${events.draft.id}`)).status).toBe(404);
});

it('lists the categories of published upcoming events in Hungarian order', async () => {
  const { body } = await backend.guest.get('/event-categories');
  expect(body.items).toEqual(['Kiállítás', 'Koncert', 'Ünnep', 'Zene']);
});
