import createCalendar from 'ical-generator';

/** An iCalendar file for `sharing.shareFile`. Its UID is the event's id, so a re-import updates it. */
export function createCalendarFile({ id, title, description, startsAt, endsAt, place }, url) {
  const calendar = createCalendar({
    prodId: { company: 'Kapualj', product: 'Kapualj', language: 'HU' },
    events: [
      {
        id,
        url,
        description,
        summary: title,
        start: new Date(startsAt),
        end: new Date(endsAt),
        location: {
          title: [place.name, place.address].filter(Boolean).join(', '),
          geo: { lat: place.lat, lon: place.lon },
        },
      },
    ],
  });
  return { fileName: 'esemeny.ics', mimeType: 'text/calendar', content: calendar.toString() };
}
