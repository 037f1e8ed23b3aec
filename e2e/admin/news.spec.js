import { renderCoverArt } from '@kapualj/dev/sample-data/cover-art';
import { WORD_CLIPBOARD_HTML, createTestNewsItem } from '@kapualj/dev/testing/news';
import { expect, test } from '../support/admin.js';

const TITLE = 'Lezárás <script>alert(1)</script>';

test.use({ isSeeded: false });

const pasteHtml = (locator, html) =>
  locator.evaluate((element, clipboardHtml) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', clipboardHtml);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  }, html);

const createImageFile = async () => ({
  name: 'kép.webp',
  mimeType: 'image/webp',
  buffer: await renderCoverArt('warning', 'orange'),
});

async function saveForm(admin, listPath) {
  await admin.getButton('Mentés').click();
  await admin.page.waitForURL(`**/#${listPath}`);
}

test('an editor adds a topic and publishes a road closure pasted from Word', async ({
  admin,
  backend,
}) => {
  const { page } = admin;
  await admin.open('/topics/create', 'editor');
  await admin.fillFields({ Név: 'Közlekedés' });
  await saveForm(admin, '/topics');
  await expect(page.getByRole('row', { name: /Közlekedés/ })).toContainText('Saját téma');
  expect(await admin.findAccessibilityViolations()).toEqual([]);

  await admin.open('/news/create');
  await admin.fillFields({ Cím: TITLE, 'A kép leírása': 'Terelőtábla' });
  await admin.getField('Szöveg').click();
  await pasteHtml(admin.getField('Szöveg'), WORD_CLIPBOARD_HTML);
  const preview = page.getByRole('region', { name: 'Előnézet' });
  await expect(preview.locator('ul ul li')).toHaveText('Babakocsival is');
  await admin.getField('Kép').setInputFiles(await createImageFile());
  await expect(preview.getByRole('img', { name: 'Terelőtábla' })).toBeVisible();
  await admin.getField('Közlekedés').check();
  await admin.getField('Útlezárás').check();
  await admin.getField('Piszkozat').uncheck();
  await admin.fillFields({
    'A lezárás kezdete': '2026. 07. 01. 08:00',
    'A lezárás vége': '2099. 01. 01. 18:00',
  });
  await admin.getButton('Mentés').click();
  const closureInput = page.getByRole('group', { name: 'Lezárt szakasz' });
  await expect(closureInput).toContainText('Jelöljön ki legalább két pontot');
  for (const x of [200, 400])
    await closureInput.locator('.leaflet-container').click({ position: { x, y: 150 } });
  await expect(closureInput).toContainText('eddig 2 pont');
  expect(await admin.findAccessibilityViolations()).toEqual([]);
  await saveForm(admin, '/news');
  await expect(page.getByRole('row', { name: TITLE })).toContainText('Közzétéve');

  const [closure] = (await backend.guest.get('/road-closures')).body.items;
  expect(closure).toMatchObject({
    title: TITLE,
    startsAt: '2026-07-01T06:00:00.000Z',
    line: [{}, {}],
  });
  await page.goto(`${backend.url}/hirek/${closure.id}`);
  await expect(page.getByRole('heading')).toHaveText([TITLE, 'Tudnivalók']);
  await expect(page.locator('ol li')).toHaveText(['Bontás', 'Aszfaltozás']);
  await expect(page.getByRole('cell')).toHaveText(['Hétfő', '8–16']);
  await expect(page.getByRole('img')).toHaveAttribute('alt', 'Terelőtábla');
  await expect(page.getByText('Útlezárás · Közlekedés')).toBeVisible();
});

test('an editor adds a link and an image to a draft and schedules it', async ({
  admin,
  backend,
}) => {
  const { page } = admin;
  const { id } = await createTestNewsItem(backend, { type: 'announcement', isDraft: true });
  const editor = await admin.open(`/news/${id}`, 'editor');
  await expect(admin.getField('Szöveg')).toHaveText('A hír szövege.');
  await admin.getField('Szöveg').press('ControlOrMeta+a');
  await admin.getButton('Hivatkozás').click();
  await admin.fillFields({ 'Webcím, e-mail-cím vagy telefonszám': 'pelda.hu' });
  await admin.confirmDialog('Kész');
  await expect(admin.getField('Szöveg')).toBeFocused();

  const fileChooserPromise = page.waitForEvent('filechooser');
  await admin.getButton('Kép beszúrása').click();
  await (await fileChooserPromise).setFiles(await createImageFile());
  await admin.fillFields({ 'Mi látható a képen?': 'Térkép' });
  await admin.confirmDialog('Kész');
  await expect(admin.getField('Szöveg')).toBeFocused();

  await admin.fillFields({ Megjelenés: '2099. 01. 01. 08:00' });
  await admin.getField('Kiemelés a kezdőlapon').check();
  await admin.getField('Piszkozat').uncheck();
  await saveForm(admin, '/news');
  await expect(page.getByRole('row', { name: 'Próbahír' })).toContainText('Időzítve');
  expect(await admin.findAccessibilityViolations()).toEqual([]);
  expect((await editor.get(`/staff/news/${id}`)).body).toMatchObject({
    publishedAt: '2099-01-01T07:00:00.000Z',
    isPinned: true,
    body: expect.stringMatching(
      /^<p><a href="https:\/\/pelda.hu">A hír szövege.<\/a><\/p><img src="[^"]+" alt="Térkép" \/>$/,
    ),
  });
});
