import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { importOptionsSchema } from '@kapualj/domain/place-import';
import { importPlaces } from '@kapualj/server/place-import/import-places';
import { createPlace } from '@kapualj/server/places/place-store';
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

export async function seedPlaces(context, { realDataDirectory } = {}) {
  if (realDataDirectory) await importRealPlaces(context, realDataDirectory);
  const samples = createSamplePlaces(context.districtMap, Boolean(realDataDirectory));
  for (const { coverIcons, ...place } of samples) {
    const photos = [];
    for (const [index, icon] of coverIcons.entries()) {
      const palette = COVER_PALETTES_BY_CATEGORY[place.category][index];
      photos.push((await storeCoverArt(context, icon, palette)).imageUrl);
    }
    await createPlace(context, { ...place, photos });
  }
}
