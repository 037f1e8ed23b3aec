import path from 'node:path';
import { buildRealMap } from '@kapualj/dev/real-map';
import { seedSampleData } from '@kapualj/dev/sample-data/index';
import { ARCHIVE_FILE_NAME } from '@kapualj/domain/map-format';
import { expect, test as baseTest } from '../support/fixtures.js';
import { createMapDriver } from '../support/map-driver.js';

const realDataDirectory = process.env.REAL_DATA_DIR && path.resolve(process.env.REAL_DATA_DIR);

const test = baseTest.extend({
  isSeeded: false,
  async backendOptions({ page }, provideFixture) {
    const mapDirectory = await buildRealMap(realDataDirectory);
    // The shared browser build bundles the sample district's archive.
    await page.route(/map[.\w]*\.zip/, (route) =>
      route.fulfill({ path: path.join(mapDirectory, ARCHIVE_FILE_NAME) }),
    );
    await provideFixture({
      realDataDirectory,
      environment: { MAP_DIR: mapDirectory },
      seedDatabase: (context) => seedSampleData(context, { realDataDirectory }),
    });
  },
});

test.skip(!realDataDirectory, 'REAL_DATA_DIR is not set');

test("shows district VIII's streets and imported places, with the browser offline", async ({
  app,
  page,
  context,
}) => {
  await app.open('/map');
  await createMapDriver(page).waitUntilDrawn();
  await expect(app.getByText('Helyek betöltése…')).toBeHidden();
  await context.setOffline(true);

  await page.getByRole('searchbox').fill('jozsef krt 37-39');
  await app.getButton('József körút 37-39. (hozzávetőleges)').click();
  await page.getByRole('searchbox').fill('nemzeti muzeum');
  await app.getButton('Listanézet').click();
  await expect(page.getByRole('button', { name: /^Magyar Nemzeti Múzeum,/ }).first()).toBeVisible();
});
