import { generateIcsCalendar } from 'ts-ics';

/** An iCalendar file for `sharing.shareFile`. Its UID is the event's id, so a re-import updates it. */
export function createCalendarFile({ id, title, description, startsAt, endsAt, place }, url) {
  const content = generateIcsCalendar({
    version: '2.0',
    prodId: '-//Kapualj//Kapualj//HU',
    events: [
      {
        uid: id,
        url,
        description,
        summary: title,
        stamp: { date: new Date() },
        start: { date: new Date(startsAt) },
        end: { date: new Date(endsAt) },
        location: [place.name, place.address].filter(Boolean).join(', '),
      },
    ],
  });
  return { fileName: 'esemeny.ics', mimeType: 'text/calendar', content };
}
