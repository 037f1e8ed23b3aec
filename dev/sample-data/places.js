import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { importOptionsSchema } from '@kapualj/domain/place-import';
import { sql } from '@kapualj/server/database/sql';
import { importPlaces } from '@kapualj/server/place-import/import-places';
import { storeCoverArt } from './cover-art.js';
import { createSamplePlaces } from './sample-places.js';

const COVER_PALETTES_BY_CATEGORY = {
  sight: ['purple', 'pink'],
  food: ['orange', 'amber'],
  shop: ['green', 'cyan'],
  institution: ['blue', 'purple', 'cyan'],
};

async function importRealPlaces(context, realDataDirectory) {
  const fileName = path.join(realDataDirectory, 'district-8/places.overpass.json');
  const file = { fileName, content: await readFile(fileName) };
  await importPlaces(context, file, importOptionsSchema.parse({}));
}

const storeCovers = (context, { category, coverIcons }) =>
  Promise.all(
    coverIcons.map(async (icon, index) => {
      const palette = COVER_PALETTES_BY_CATEGORY[category][index];
      return (await storeCoverArt(context, icon, palette)).imageId;
    }),
  );

export async function seedPlaces(context, { realDataDirectory } = {}) {
  if (realDataDirectory) await importRealPlaces(context, realDataDirectory);
  const samples = createSamplePlaces(context.districtMap, Boolean(realDataDirectory));
  const rows = await Promise.all(
    samples.map(async (place) => ({ ...place, photos: await storeCovers(context, place) })),
  );
  await context.database.execute(sql`
    INSERT INTO places (name, category, lat, lon, address, phone, web, hours, photo_ids)
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) item(name text, category text,
      lat float8, lon float8, address text, phone text, web text, hours json, photos uuid[])`);
}
