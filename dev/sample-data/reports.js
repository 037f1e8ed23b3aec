import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@kapualj/domain/budapest-time';
import { ruler, toCoordinates, toPosition } from '@kapualj/domain/geo';
import { locateAddress } from '@kapualj/domain/streets';
import { getInstantFromNow } from '@kapualj/server/clock';
import { buildInsertValues, sql } from '@kapualj/server/database/sql';
import { upsertUser } from '@kapualj/server/profile/user-store';
import { insertReport, locateReport } from '@kapualj/server/reports/create-report';
import { changeReportStatus } from '@kapualj/server/reports/report-workflow';
import { followReport } from '@kapualj/server/reports/resident-reports';
import {
  addInternalNote,
  assignReport,
  listAssignees,
} from '@kapualj/server/reports/staff-casework';
import sharp from 'sharp';
import { TEST_RESIDENTS } from '../test-logins.js';
import { renderCoverArt } from './cover-art.js';
import { SAMPLE_REPLIES, SAMPLE_REPORTS } from './report-items.js';

const PHOTO_ICONS = {
  road: 'trail-sign',
  lighting: 'bulb',
  waste: 'trash',
  greenery: 'leaf',
  other: 'hammer',
};
const UNREAD_AGE_MS = 72 * HOUR_MS;

/** The real district has other streets, so there the reports are spread around its centre. */
function getPosition({ streets, center }, address, index, { realDataDirectory }) {
  return realDataDirectory
    ? toPosition(ruler.destination(toCoordinates(center), 400 - index * 30, index * 50))
    : locateAddress(streets, address).position;
}

async function renderPhotos({ category, photoCount }) {
  if (!photoCount) return [];
  const photo = await sharp(await renderCoverArt(PHOTO_ICONS[category], 'slate'))
    .jpeg()
    .toBuffer();
  return Array(photoCount).fill(photo);
}

async function seedReport(context, sample, { location, photos, userIds, handler }) {
  const { category, description, ageHours, followers = [], changes, internalNote } = sample;
  const id = randomUUID();
  const authorName = handler.displayName;
  const getInstant = (hours) => getInstantFromNow(context.clock, (hours - ageHours) * HOUR_MS);
  const getPastContext = (hours) => ({ ...context, clock: { now: () => getInstant(hours) } });

  const report = {
    id,
    userId: userIds[sample.reporter],
    category,
    description,
    photos,
    ...location,
  };
  await insertReport(context.database, { ...report, createdAt: getInstant(0) });
  for (const index of followers) await followReport(context, userIds[index], id);
  for (const [hours, status, note] of changes) {
    await changeReportStatus(getPastContext(hours), id, { status, note, authorName });
  }
  if (changes.length > 0) await assignReport(context, id, { assigneeId: handler.id });
  if (internalNote)
    await addInternalNote(getPastContext(48), id, { text: internalNote, authorName });
}

export async function seedReports(context, options) {
  const { database, districtMap, clock } = context;
  const photoLists = await Promise.all(SAMPLE_REPORTS.map(renderPhotos));
  const handler = (await listAssignees(context)).find(({ roles }) =>
    roles.includes('report_handler'),
  );
  const userIds = [];
  for (const { subject, email, lastName, firstName } of TEST_RESIDENTS) {
    const identity = {
      provider: 'google',
      subject,
      email,
      displayName: `${lastName} ${firstName}`,
    };
    userIds.push((await upsertUser(context, identity)).user.id);
  }
  for (const [index, sample] of SAMPLE_REPORTS.entries()) {
    const location = locateReport(
      context,
      getPosition(districtMap, sample.address, index, options),
    );
    await seedReport(context, sample, { location, photos: photoLists[index], userIds, handler });
  }
  for (const [title, text] of Object.entries(SAMPLE_REPLIES)) {
    await database.execute(sql`INSERT INTO report_replies ${buildInsertValues({ title, text })}`);
  }
  await database.execute(sql`
    UPDATE notifications SET is_read = true
    WHERE kind = 'report' AND created_at < ${getInstantFromNow(clock, -UNREAD_AGE_MS)}`);
}
