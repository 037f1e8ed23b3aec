import { readdirSync } from 'node:fs';
import { findAccessibilityViolations } from '../support/axe.js';
import { expect, test } from '../support/fixtures.js';
import { listScreens } from './screen-list.js';
import { findTextLayoutProblems } from './text-layout.js';
import { visitScreens } from './visit-screens.js';

function listRouteFiles() {
  return readdirSync(new URL('../../app', import.meta.url), { recursive: true })
    .filter((name) => name.endsWith('.jsx') && !name.endsWith('_layout.jsx'))
    .map((name) => name.replace('.jsx', ''));
}

test.slow();

test('axe-core reports nothing on any screen, in either theme', async ({ app, page, backend }) => {
  const visitedRoutes = listScreens({}).flatMap((screen) =>
    [screen, ...(screen.steps ?? [])].map(({ route }) => route),
  );
  expect(
    listRouteFiles().filter((route) => !visitedRoutes.includes(route)),
    'routes missing from screen-list.js',
  ).toEqual([]);
  async function setColorScheme(colorScheme) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(
      (isDark) => document.documentElement.classList.contains('dark') === isDark,
      colorScheme === 'dark',
    );
  }
  const findProblems = () => findAccessibilityViolations(page, setColorScheme);

  expect(await visitScreens({ app, page, backend }, { findProblems })).toEqual([]);
});

test('no text is clipped or overlaps at 200% on a 320 px phone', async ({ app, page, backend }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const findProblems = () => page.evaluate(findTextLayoutProblems);

  expect(await visitScreens({ app, page, backend }, { textScale: 2, findProblems })).toEqual([]);

  await test.step('the check itself finds both kinds of problem', async () => {
    await page.setContent(`<div id="root">
      <p style="height: 6px; overflow: hidden">first</p>
      <div style="height: 0">second</div><div>third</div>
    </div>`);
    expect(await findProblems()).toEqual(['clipped: first', 'overlap: second / third']);
  });
});
