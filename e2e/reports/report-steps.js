/** Adds `buffers` as photos through the gallery's file chooser. */
export async function pickPhotos(page, buffers) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Választás a galériából' }).click();
  const files = buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  await (await chooserPromise).setFiles(files);
}

export async function searchLocation(page, query, resultName) {
  await page.getByRole('searchbox', { name: 'Utca vagy hely keresése' }).fill(query);
  await page.getByRole('button', { name: resultName, exact: true }).click();
}

export const getDescriptionField = (page) => page.getByRole('textbox', { name: 'A hiba leírása' });

/** Call it before the action that shows the toast: it waits inside the page, and so cannot miss it. */
export const tapToast = (page, text) =>
  page.waitForFunction(
    (label) => {
      const toast = document.querySelector(`[role="status"] [aria-label^="${label}"]`);
      toast?.click();
      return Boolean(toast);
    },
    text,
    { polling: 50 },
  );
