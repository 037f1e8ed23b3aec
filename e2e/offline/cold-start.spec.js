import { createTestEvent } from '@kapualj/dev/testing/events';
import { buyTickets } from '@kapualj/dev/testing/orders';
import { expect, test } from '../support/fixtures.js';

/** In a browser, expo-sqlite runs in a worker that answers each call with a message of the same id. */
function recordDatabaseCalls() {
  const callsById = new Map();
  window.completedCalls = [];
  window.Worker = class extends Worker {
    constructor(...parameters) {
      super(...parameters);
      this.addEventListener('message', ({ data }) =>
        window.completedCalls.push(callsById.get(data.id)),
      );
    }
    postMessage(call) {
      callsById.set(call.id, JSON.stringify(call));
      super.postMessage(call);
    }
  };
}

/** A call that has both the path and a JSON body among its parameters has saved that response. */
const areResponsesSaved = (paths) =>
  paths.every((path) =>
    window.completedCalls.some((call) => call.includes(`"${path}"`) && call.includes('"{')),
  );

test('after one online start on Home, everything opens offline', async ({ app, page, backend }) => {
  const resident = await backend.signInResident();
  const { tickets } = await buyTickets(resident, await createTestEvent(backend));
  const [article] = (await backend.guest.get('/news')).body.items;
  const [event] = (await backend.guest.get('/events?category=Koncert')).body.items;

  await page.addInitScript(recordDatabaseCalls);
  await app.open('/', { resident });
  const paths = [
    '/config',
    '/daily',
    '/news',
    `/news/${article.id}`,
    '/events',
    '/places',
    '/tickets',
  ];
  await page.waitForFunction(areResponsesSaved, paths);

  await app.restartOffline('/');
  await expect(app.getByText(/^EUR/)).toBeVisible();
  await page.getByRole('button', { name: article.title }).last().click();
  await expect(page.getByRole('heading', { name: article.title })).toBeVisible();
  await expect(app.getByText('Utoljára frissítve')).toBeVisible();
  await app.getButton('Vissza').click();
  await app.getButton('Jegyeim').click();
  await expect(app.getByText(tickets[0].code)).toBeVisible();
  await app.getButton('Vissza').click();

  await app.stallConnection();
  await page.getByRole('tab', { name: 'Események' }).click();
  await page.getByRole('button', { name: event.title }).first().click();
  await expect(app.getByText(event.place.address)).toBeVisible();
  await expect(app.getByText('Utoljára frissítve')).toBeVisible();
  await app.getByText(event.place.address).click();
  await expect(app.getButton('Útvonal')).toBeVisible();
  await expect(app.getByText(event.place.name, { exact: true })).toBeVisible();
});
