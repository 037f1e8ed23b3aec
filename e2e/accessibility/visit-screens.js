import { getSuccessBody } from '@kapualj/dev/testing/http-client';
import { createResidentHistory } from '@kapualj/dev/testing/resident-history';
import { expect, test } from '../support/fixtures.js';
import { listScreens } from './screen-list.js';

const getRoutePath = ({ route, id, path }) =>
  path ?? `/${route.replace(/^\(tabs\)\/|\/index$/g, '').replace(/\[\w+\]/, id)}`;

async function createRecords(backend) {
  const { resident, event, pendingOrder, tickets, report } = await createResidentHistory(backend);
  const findId = async (path, isMatch) =>
    (await getSuccessBody(backend.guest.get(path))).items.find(isMatch).id;
  return {
    resident,
    eventId: event.id,
    orderId: pendingOrder.id,
    ticketId: tickets[1].id,
    reportId: report.id,
    newsId: await findId('/news', ({ type }) => type === 'road_closure'),
    placeId: await findId('/places', ({ name }) => name === 'Ligeti Művelődési Ház'),
    openSurveyId: await findId(
      '/surveys',
      ({ status, title }) => status === 'open' && title.includes('Révész'),
    ),
    closedSurveyId: await findId('/surveys', ({ resultsPublished }) => resultsPublished),
  };
}

/** Runs in the page. The router follows the history, which is much faster than a page load. */
function changeLocation(path) {
  history.pushState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
}

/** Opens every screen as a resident who has used every feature, and collects `findProblems()`. */
export async function visitScreens({ app, page, backend }, { textScale, findProblems }) {
  const records = await createRecords(backend);
  const { lat, lon } = backend.context.districtMap.center;
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lon });
  await page.route('https://portal.example/', (route) =>
    route.fulfill({ contentType: 'text/html' }),
  );
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open('/', { resident: records.resident, textScale });
  await expect(page.getByRole('main')).toBeVisible();
  const dialog = page.getByRole('dialog');
  const problems = [];

  async function inspectScreen(route, text) {
    await expect(app.getByText(text).first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Betöltés' })).toHaveCount(0);
    problems.push(...(await findProblems()).map((problem) => `${route} (${text}): ${problem}`));
  }

  for (const screen of listScreens(records)) {
    await test.step(screen.route, async () => {
      if (screen.isForGuest) {
        await page.evaluate(() => localStorage.removeItem('user'));
        await app.open(getRoutePath(screen));
      } else {
        await page.evaluate(changeLocation, getRoutePath(screen));
      }
      await inspectScreen(screen.route, screen.text);
      for (const { query, button, dialogButton, text, route = screen.route } of screen.steps ??
        []) {
        if (query) await page.getByRole('searchbox').fill(query);
        if (button) await app.getButton(button).first().click();
        if (dialogButton) {
          await dialog.getByRole('button', { name: dialogButton }).click();
          await expect(dialog).toHaveCount(0);
        }
        if (text) await inspectScreen(route, text);
      }
    });
  }
  return problems;
}
