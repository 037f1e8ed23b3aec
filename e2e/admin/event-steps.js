import { DAY_MS, HOUR_MS } from '@kapualj/domain/budapest-time';
import { formatDateTime } from '@kapualj/domain/format';

export const getScanResult = ({ page }) =>
  page.getByRole('alert', { name: 'Az ellenőrzés eredménye' });

/** Fills in the open event form with a concert in a week, which has one ticket type. */
export async function fillEventForm(admin, { title, placeName, price }) {
  const startsAtMs = Date.now() + 7 * DAY_MS;
  await admin.getButton('Új jegytípus').click();
  await admin.fillFields({
    Kategória: 'Koncert',
    Cím: title,
    Kezdés: formatDateTime(startsAtMs),
    Befejezés: formatDateTime(startsAtMs + 3 * HOUR_MS),
    Megnevezés: 'Felnőtt',
    Ár: price,
    Darabszám: '50',
  });
  await admin.page.getByRole('combobox', { name: 'Helyszín' }).click();
  await admin.page.getByRole('option', { name: placeName }).click();
}
