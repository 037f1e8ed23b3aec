import { createTestPlace } from '@kapualj/dev/testing/places';
import { completeTestSetup, inviteTestAccount } from '@kapualj/dev/testing/staff';
import { HOUR_MS } from '@kapualj/domain/budapest-time';
import { expect, test } from '../support/admin.js';
import { fillEventForm } from './event-steps.js';

test.use({ isSeeded: false, backendOptions: { startTime: '2027-03-01T09:00:00Z' } });

const TITLE = '<script>alert(1)</script> Őszi bál';

test('a form keeps what was typed through every kind of failure', async ({ admin, backend }) => {
  const { page } = admin;
  const colleague = await backend.signInStaff('admin');
  const { getCredentials } = await completeTestSetup(
    backend,
    (await inviteTestAccount(colleague)).setupUrl,
  );
  const { name: placeName } = await createTestPlace(backend);
  const saveForm = () => admin.getButton('Mentés').click();
  const getEvents = async () =>
    (await (await backend.signInStaff('editor')).get('/staff/events')).body.items;

  async function submitCredentials() {
    const { password, code } = getCredentials();
    await admin.fillFields({ Jelszó: password, 'Hitelesítő kód': code });
    await admin.getButton('Belépés').click();
  }

  await test.step('signing in opens the requested page', async () => {
    backend.clock.advanceBy(HOUR_MS);
    await admin.open('/events/create');
    await admin.fillFields({ 'E-mail-cím': getCredentials().email });
    await submitCredentials();
  });

  await test.step('invalid values are explained', async () => {
    await saveForm();
    await expect(admin.getField('Cím')).toBeFocused();
    await expect(admin.getField('Cím')).toHaveAccessibleDescription('Kötelező megadni.');
    await fillEventForm(admin, { title: TITLE, placeName, price: '3,5' });
    await admin.fillFields({ Kezdés: '2027. 03. 28. 02:30' });
    await admin.getField('Borítókép').setInputFiles({
      name: 'plakat.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from('%PDF-1.7'),
    });
    await expect(page.getByText('Ez a fájl nem kép.')).toBeVisible();
    await saveForm();
    await expect(admin.getField('Kezdés')).toHaveAccessibleDescription(/Ez az időpont nem létezik/);
    await expect(admin.getField('Ár')).toHaveAccessibleDescription('Egész számot írjon be.');
    expect(await admin.findAccessibilityViolations()).toEqual([]);

    await admin.fillFields({
      Kezdés: '2027. 10. 31. 02:30',
      Befejezés: '2027.10.31 5.00',
      Ár: '3500',
    });
    await expect(page.getByRole('radio', { name: 'Az első 02:30' })).toBeChecked();
    await page.getByRole('radio', { name: 'A második 02:30' }).check();
  });

  await test.step('leaving, a lost connection and an expired session lose nothing', async () => {
    await page.getByRole('link', { name: 'Áttekintés' }).click();
    await admin.confirmDialog('Szerkesztés folytatása');
    await page.route('**/staff/events', (route) => route.abort(), { times: 1 });
    await saveForm();
    await expect(page.getByText('Nincs kapcsolat a kiszolgálóval.')).toBeVisible();
    backend.clock.advanceBy(17 * HOUR_MS);
    await saveForm();
    await submitCredentials();
    await expect(page.getByRole('row', { name: TITLE })).toContainText('2027. 10. 31. 02:30');
    expect(await getEvents()).toMatchObject([
      { title: TITLE, startsAt: '2027-10-31T01:30:00.000Z' },
    ]);
    expect(await admin.findAccessibilityViolations()).toEqual([]);
  });

  await test.step("a second save overwrites nothing, and can take in the colleague's change", async () => {
    await page.getByRole('link', { name: TITLE }).click();
    await admin.fillFields({ Cím: 'Szüreti bál' });
    const [event] = await getEvents();
    await (
      await backend.signInStaff('editor')
    ).put(`/staff/events/${event.id}`, { ...event, description: 'Élő zene' });
    await saveForm();
    await expect(page.getByText('közben valaki más is módosította')).toBeVisible();
    expect(await getEvents()).toMatchObject([{ title: TITLE }]);
    await admin.getButton('Friss változat betöltése').click();
    await expect(admin.getField('Leírás')).toHaveValue('Élő zene');
    await saveForm();
    await page.getByRole('link', { name: 'Szüreti bál' }).click();
  });

  await test.step('a copy is a draft on the chosen date', async () => {
    await admin.getButton('Másolás').click();
    await admin.confirmDialog('Másolat készítése');
    await expect(admin.getField('Kezdés')).toHaveValue('2027. 11. 07. 02:30');
    const expectedEvent = { title: 'Szüreti bál', description: 'Élő zene', isDraft: true };
    expect(await getEvents()).toMatchObject([expectedEvent, expectedEvent]);
    await admin.getButton('Törlés').click();
    await admin.confirmDialog('Törlés');
    await admin.getButton('Mind').click();
    await expect(page.getByRole('link', { name: 'Szüreti bál' })).toHaveCount(1);
    expect(await getEvents()).toHaveLength(1);
  });
});

test('saving again after a lost response stores the record once', async ({ admin, backend }) => {
  const { page } = admin;
  const { name: placeName } = await createTestPlace(backend);
  const editor = await admin.open('/events/create', 'editor');
  await fillEventForm(admin, { title: TITLE, placeName, price: '3500' });
  await admin.fillFields({ Kezdés: '2027. 06. 01. 19:00', Befejezés: '2027. 06. 01. 21:00' });
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route('**/staff/events', dropResponse, { times: 1 });

  await admin.getButton('Mentés').click();
  await expect(page.getByText('Nincs kapcsolat a kiszolgálóval.')).toBeVisible();
  await admin.getButton('Mentés').click();
  await expect(page.getByText('Az előző mentés mégis sikerült.')).toBeVisible();
  expect((await editor.get('/staff/events')).body.items).toHaveLength(1);
});
