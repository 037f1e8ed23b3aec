// Records a database as this version stores it, for every later version to be tested against.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { storeCoverArt } from '../sample-data/cover-art.js';
import { seedStaff } from '../sample-data/staff.js';
import { dumpDatabase } from '../testing/database-dump.js';
import { createTestNewsItem } from '../testing/news.js';
import { createResidentHistory } from '../testing/resident-history.js';
import { startTestBackend } from '../testing/test-backend.js';
import { getMigrationChecksums, readResponses } from './database-snapshot.js';

const subject = 'minta-anna';
const { version } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
const outputDirectory = path.join(import.meta.dirname, 'versions', version);

const backend = await startTestBackend();
try {
  await seedStaff(backend.context, {});
  const { imageId, imageUrl } = await storeCoverArt(backend.context, 'leaf', 'green');
  const newsItem = await createTestNewsItem(backend, { imageUrl, imageAlt: 'Falevél' });
  const { event, order, report, survey } = await createResidentHistory(backend, subject);
  const responses = await readResponses(backend, subject, [
    '/me/export',
    '/tickets',
    `/images/${imageId}/full.webp`,
    `/reports/${report.id}/photos/0`,
    '/staff/settings',
    '/staff/refunds',
    `/staff/news/${newsItem.id}`,
    `/staff/events/${event.id}`,
    `/staff/places/${event.placeId}`,
    `/staff/orders/${order.id}`,
    `/staff/reports/${report.id}`,
    `/staff/surveys/${survey.id}`,
    `/staff/surveys/${survey.id}/results`,
  ]);
  const migrationChecksums = await getMigrationChecksums();
  const expected = { recordedAt: backend.clock.now(), subject, migrationChecksums, responses };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'database.json'), JSON.stringify(expected, null, 2));
  const dumpPath = path.join(outputDirectory, 'database.sql');
  await dumpDatabase(backend, dumpPath);
  // Older releases of psql do not know these two commands.
  await writeFile(
    dumpPath,
    (await readFile(dumpPath, 'utf8')).replace(/^\\(un)?restrict .*\n/gm, ''),
  );
} finally {
  await backend.stop();
}
