import { readFile } from 'node:fs/promises';
import { postAnswers } from '@kapualj/dev/testing/surveys';
import { expect, test } from '../support/admin.js';

test.use({ isSeeded: false });

test('an editor builds a survey, watches its results and publishes them', async ({
  admin,
  backend,
}) => {
  const { page } = admin;
  const readSurvey = async () => (await backend.guest.get('/surveys')).body.items[0];
  await admin.open('/surveys/create', 'editor');
  await admin.fillFields({
    Cím: 'Új tér',
    Nyitás: '2026. 01. 01. 08:00',
    Zárás: '2099. 01. 01. 08:00',
    'A kérdés szövege': 'Mi épüljön?',
    Válaszlehetőségek: 'Kert\nkert',
  });
  await admin.getButton('Mentés').click();
  await expect(
    page.getByText('Egy válaszlehetőség kétszer szerepel.', { exact: true }),
  ).toBeVisible();
  await admin.fillFields({ Válaszlehetőségek: 'Kert\n\nJátszótér\n' });
  await admin.getButton('Új kérdés').click();
  await admin.getField('A kérdés szövege').nth(1).fill('Egyéb javaslata');
  await admin.getField('Szabad szöveg').nth(1).check();
  await admin.getButton('Feljebb').nth(1).click();
  await expect(page.getByRole('region', { name: 'Előnézet' }).getByRole('heading')).toHaveText([
    /1\. Egyéb javaslata/,
    /2\. Mi épüljön/,
  ]);
  await admin.getField('Piszkozat').uncheck();
  expect(await admin.findAccessibilityViolations()).toEqual([]);
  await admin.getButton('Mentés').click();

  await page.getByRole('link', { name: 'Új tér' }).click();
  await page.getByRole('link', { name: 'Eredmények' }).click();
  await expect(page.getByText('0 kitöltő')).toBeVisible();
  await postAnswers(await backend.signInResident(), await readSurvey(), ['<i>Padot</i>', 'Kert']);
  await expect(page.getByRole('progressbar', { name: 'Kert' })).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
  await expect(page.getByText('<i>Padot</i>')).toBeVisible();
  expect(await admin.findAccessibilityViolations()).toEqual([]);
  const downloadPromise = page.waitForEvent('download');
  await admin.getButton('Névtelen válaszok (CSV)').click();
  expect(await readFile(await (await downloadPromise).path(), 'utf8')).toBe(
    '\ufeff1. Egyéb javaslata;2. Mi épüljön?\r\n<i>Padot</i>;Kert\r\n',
  );

  await page.getByRole('link', { name: 'Szerkesztés' }).click();
  await expect(page.getByText('a kérdések nem módosíthatók')).toBeVisible();
  await admin.fillFields({ Zárás: '2026. 01. 02. 08:00' });
  await admin.getButton('Mentés').click();
  await expect(page.getByRole('row', { name: 'Új tér' })).toContainText('Lezárt');
  await page.getByRole('link', { name: 'Új tér' }).click();
  await admin.fillFields({ 'Az önkormányzat döntése': 'Kert épül.' });
  await admin.getField('Az eredmény nyilvános').check();
  await admin.getButton('Mentés').click();
  await expect.poll(readSurvey).toMatchObject({
    decision: 'Kert épül.',
    results: { responseCount: 1, questions: [] },
  });
});
