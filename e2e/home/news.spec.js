import { randomUUID } from 'node:crypto';
import { getSuccessBody } from '@kapualj/dev/testing/http-client';
import { createTestNewsItem } from '@kapualj/dev/testing/news';
import { expect, test } from '../support/fixtures.js';
import { getNewsCardLabels, isImageRequest, scrollDown } from './home-steps.js';

const getNewsCard = (page, title) =>
  page.getByTestId('news-card').getByRole('button', { name: title });
const getNewsTypes = async (page) => [
  ...new Set((await getNewsCardLabels(page)).map((label) => label.split(':')[0])),
];

test('acceptance check 2: a guest who follows road closures sees them first', async ({
  app,
  page,
  backend,
}) => {
  const { body: closures } = await backend.guest.get('/news?type=road_closure');
  const { body: allNews } = await backend.guest.get('/news?limit=100');
  await page.setViewportSize({ width: 390, height: 1400 });
  await app.open();

  await app.getButton('Témák beállítása').click();
  await page.getByRole('checkbox', { name: 'Útlezárás' }).check();
  await app.getButton('Kész').click();

  const getLeadingLabels = async () =>
    (await getNewsCardLabels(page)).slice(0, closures.items.length);
  await expect
    .poll(getLeadingLabels)
    .toEqual(closures.items.map(({ title }) => expect.stringContaining(title)));
  await expect.poll(() => getNewsTypes(page)).toEqual(['Útlezárás', 'Közlemény']);

  await test.step('the chips switch to announcements and to all news', async () => {
    await app.getButton('Közlemények').click();
    await expect.poll(() => getNewsTypes(page)).toEqual(['Közlemény']);
    await app.getButton('Összes').click();
    await expect.poll(() => getNewsTypes(page)).toContain('Fejlesztés');
  });

  await test.step('scrolling loads the later pages, and the tab scrolls back', async () => {
    expect(allNews.items.length).toBeGreaterThan(10);
    await expect(async () => {
      await scrollDown(page);
      await expect(getNewsCard(page, allNews.items.at(-1).title)).toBeInViewport({ timeout: 500 });
    }).toPass();
    await page.getByRole('tab', { name: 'Kezdőlap' }).click();
    await expect(page.getByRole('heading', { name: 'Kapualj' })).toBeInViewport();
  });
});

test('opens the pinned announcement, a search result and a withdrawn item', async ({
  app,
  page,
  backend,
}) => {
  const editor = await backend.signInStaff('editor');
  const title = 'Tűzijáték <b>helyett</b> fényfestés';
  const item = await createTestNewsItem(backend, {
    title,
    body: '<p>Az előadás este kezdődik.</p>',
  });
  const { pinnedItem } = await getSuccessBody(backend.guest.get('/news'));
  await app.open();

  await app.getButton(`Kiemelt közlemény: ${pinnedItem.title}`).click();
  await expect(page.getByRole('heading', { name: pinnedItem.title })).toBeVisible();
  await app.getButton('Vissza').click();

  await app.getButton('Keresés a hírekben').click();
  await page.getByRole('searchbox').fill('100% & "zzz"');
  await expect(app.getByText('Nincs találat')).toBeVisible();
  await page.getByRole('searchbox').fill(' TUZIJATEK ');
  await getNewsCard(page, title).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(app.getByText('Az előadás este kezdődik.')).toBeVisible();
  await app.getButton('Vissza').click();

  await editor.delete(`/staff/news/${item.id}`);
  for (const id of [item.id, item.id.slice(0, 20)]) {
    await app.open(`/news/${id}`);
    await expect(app.getByText('Ez már nem érhető el')).toBeVisible();
  }
  await app.getButton('Vissza a kezdőlapra').click();
  await expect(app.getByText('Mai névnap')).toBeVisible();
});

test('with data saver on cellular, each image loads only when tapped', async ({
  app,
  page,
  backend,
}) => {
  const { items } = await getSuccessBody(backend.guest.get('/news'));
  const [cover, picture] = items.filter(({ imageUrl }) => imageUrl);
  const body = `<p>Képes beszámoló.</p><img src="${picture.imageUrl}" alt="A felújított tér">`;
  await createTestNewsItem(backend, { title: 'Elkészült a tér', body, imageUrl: cover.imageUrl });
  const getImageUrls = () => [
    ...new Set(app.requests.filter(isImageRequest).map((request) => request.url())),
  ];

  await app.open('/', { settings: { dataSaver: true }, connectionType: 'cellular' });
  await getNewsCard(page, 'Elkészült a tér').click();
  await expect(app.getButton('Koppintson a betöltéshez')).toHaveCount(2);
  expect(getImageUrls()).toEqual([]);

  await app.getButton('Koppintson a betöltéshez').last().click();
  await expect(page.getByRole('img', { name: 'A felújított tér' })).toBeVisible();
  await expect.poll(getImageUrls).toEqual([picture.imageUrl]);
});

test('a feed of 2,000 items mounts at most 30 rows', async ({ app, page, backend }) => {
  const feed = await getSuccessBody(backend.guest.get('/news'));
  const items = Array.from({ length: 2000 }, (_, index) => ({
    ...feed.items[0],
    id: randomUUID(),
    title: `${index + 1}. hír`,
  }));
  await page.route(`${backend.url}/news`, (route) =>
    route.fulfill({ json: { ...feed, items, nextCursor: null } }),
  );
  await app.open();
  await expect(getNewsCard(page, ': 1. hír')).toBeVisible();

  await expect(async () => {
    await scrollDown(page, 100_000);
    await expect(getNewsCard(page, '2000. hír')).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await page.getByTestId('news-card').count()).toBeLessThanOrEqual(30);
});
