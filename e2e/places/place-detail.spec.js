import { createTestEvent } from '@kapualj/dev/testing/events';
import { createHours, createTestPlace } from '@kapualj/dev/testing/places';
import { resolveLocalDateTime } from '@kapualj/domain/budapest-time';
import { expect, test } from '../support/fixtures.js';

// 2026-01-17 and 2027-01-16 are Saturdays.
const getInstant = (budapestTime) => resolveLocalDateTime(budapestTime)[0];

test.use({ isSeeded: false, timezoneId: 'Asia/Tokyo' });

test('acceptance check 11: "open now" follows Budapest time past midnight, offline too', async ({
  app,
  backend,
  page,
}) => {
  const cafe = await createTestPlace(backend, {
    name: 'Kisrév Kávézó',
    phone: '+36 1 555 0101',
    hours: createHours('10:00', '02:00', [5]),
  });
  const event = await createTestEvent(backend, { placeId: cafe.id });
  await page.clock.setFixedTime(getInstant('2026-01-17T01:00'));
  await app.open(`/places/${cafe.id}`);
  await expect(app.getByText('Nyitva 02:00-ig')).toBeVisible();
  await expect(app.getByText('Szombat (ma)')).toBeVisible();
  await expect(app.getByText('10:00–02:00')).toBeVisible();
  await expect(app.getByText(event.title)).toBeVisible();

  await app.restartOffline(`/places/${cafe.id}`);
  await expect(app.getByText(/Utoljára frissítve/)).toBeVisible();
  await expect(app.getByText('Nyitva 02:00-ig')).toBeVisible();
});

test('the list finds a name typed without accents and keeps each badge current', async ({
  app,
  backend,
  page,
}) => {
  await createTestPlace(backend, { name: 'Művelődési Ház', hours: createHours('09:00', '17:00') });
  await createTestPlace(backend, {
    name: 'Uszály Klub',
    hours: createHours('18:00', '03:00', [6]),
  });
  const getRow = (name) => page.getByRole('button', { name });
  async function resumeAt(budapestTime) {
    await app.setAppState('background');
    await page.clock.setSystemTime(getInstant(budapestTime));
    await app.setAppState('active');
  }

  await page.clock.install({ time: getInstant('2027-01-16T01:00') });
  await app.open('/map');
  await app.getButton('Listanézet').click();
  await expect(getRow('Uszály Klub')).toContainText('Zárva, 18:00-kor nyit');
  await resumeAt('2027-01-16T15:00');
  await expect(getRow('Művelődési Ház')).toContainText('Nyitva 17:00-ig');
  await resumeAt('2027-01-17T01:00');
  await expect(getRow('Uszály Klub')).toContainText('Nyitva 03:00-ig');
  await resumeAt('2027-03-15T10:00');
  await expect(getRow('Uszály Klub')).toContainText('Zárva, szombaton 18:00-kor nyit');

  await page.getByPlaceholder('Keresés a kerületben').fill('muvelodesi');
  await expect(getRow('Uszály Klub')).toBeHidden();
  await getRow('Művelődési Ház').click();
  await expect(page.getByRole('heading', { name: 'Művelődési Ház', level: 1 })).toBeVisible();
  await expect(app.getByText('Ünnepnap: a nyitvatartás eltérhet')).toBeVisible();
});
