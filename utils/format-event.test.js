import { expect, it } from 'vitest';
import { createCalendarFile } from './calendar-file';
import { formatEventSummary, formatEventTime } from './format-event';

const event = {
  id: '0b8f6f0e-5d0c-4a52-9f5c-0c6c1f0e7a11',
  title: 'Tánc; zene, fű',
  description: 'Első sor\nEND:VEVENT',
  startsAt: '2027-03-27T21:00:00Z',
  endsAt: '2027-03-28T02:00:00Z',
  place: { name: 'Művelődési Ház', address: 'Hársfa utca 12.', lat: 47.5, lon: 19.07 },
};

it('shows a night across the clock change on its first day, in Budapest time', () => {
  expect(formatEventTime(event)).toEqual({
    title: '2027. 03. 27., szombat',
    subtitle: '22:00–04:00',
  });
  expect(formatEventSummary(event)).toBe('2027. 03. 27. 22:00 · Művelődési Ház');
});

it('shows both dates of an event that lasts for days', () => {
  expect(formatEventTime({ ...event, endsAt: '2027-04-02T16:00:00Z' })).toEqual({
    title: '2027. 03. 27. – 2027. 04. 02.',
    subtitle: 'szombat 22:00 – péntek 18:00',
  });
});

it('writes a calendar file with UTC times and escaped text', () => {
  const lines = createCalendarFile(event, 'https://example.hu/e').content.split('\r\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      `UID:${event.id}`,
      'DTSTART:20270327T210000Z',
      'DTEND:20270328T020000Z',
      'SUMMARY:Tánc\\; zene\\, fű',
      'LOCATION:Művelődési Ház\\, Hársfa utca 12.',
      'DESCRIPTION:Első sor\\nEND:VEVENT',
    ]),
  );
});
