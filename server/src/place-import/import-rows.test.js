import {
  TEMPLATE_HEADER,
  deleteAllPlaces,
  joinCsv,
  listCodes,
  postImport,
  setDistrictIdentity,
} from '@kapualj/dev/testing/place-import';
import { createHours, createTestPlace } from '@kapualj/dev/testing/places';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { locateAddress } from '@kapualj/domain/streets';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { getLocality } from './address-locality.js';

const backend = setUpBackend();
let editor;
beforeAll(async () => {
  editor = await backend.signInStaff('editor');
  await setDistrictIdentity(backend.database, 'Dunaliget', 8);
});
beforeEach(() => deleteAllPlaces(backend.context));

const POSITION = { lat: 47.53, lon: 19.06 };
const BAKERY_ROW = ['Kovászos Pékség', 'üzlet', 'Fő utca 5.', 47.53, 19.06, '06 1 555 0101'];

const importRows = async (rows, options) =>
  (await postImport(editor, joinCsv([TEMPLATE_HEADER, ...rows]), options)).body;
const importElements = async (...elements) =>
  (await postImport(editor, JSON.stringify({ elements }), { fileName: 'export.json' })).body;
const createNode = (id, tags) => ({
  type: 'node',
  id,
  ...POSITION,
  tags: { shop: 'yes', ...tags },
});
const listPlaces = async () => (await editor.get('/staff/places')).body.items;
const editPlace = (place, changes) =>
  editor.put(`/staff/places/${place.id}`, { ...place, ...changes });

describe('rows', () => {
  it('stores nothing in a dry run, and serves an import at once', async () => {
    expect((await importRows([BAKERY_ROW], { dryRun: true })).createdCount).toBe(1);
    expect((await backend.guest.get('/places')).body.items).toEqual([]);
    await importRows([BAKERY_ROW]);
    expect((await backend.guest.get('/places')).body.items).toHaveLength(1);
  });

  it('lists each rejected row with its number and cause, and imports the rest', async () => {
    const result = await importRows([
      BAKERY_ROW,
      [],
      BAKERY_ROW.with(0, ''),
      ['Távoli', 'üzlet', '', 46.25, 20.15],
      ['Fordított', 'üzlet', '', 19.06, 47.53],
      ['Pontatlan', 'üzlet', '', 'kb. 47.53', 19.06],
      ['Szegedi', 'üzlet', '6720 Szeged, Fő utca 5.'],
      ['Sehol', 'üzlet', 'Dunaliget, Nemlétező utca 1.'],
      ['Valahol', 'üzlet', 'Fő utca 5.'],
      ['Címtelen', 'üzlet'],
      BAKERY_ROW.with(1, 'egyéb'),
      [...BAKERY_ROW, '', 'H-P 9-17', 'Szo 9-12'],
      BAKERY_ROW.with(0, 'KOVASZOS PEKSEG'),
    ]);
    expect(result.createdCount).toBe(1);
    expect(listCodes(result.rejectedRows)).toEqual([
      [4, 'missing_name'],
      [5, 'outside_district'],
      [6, 'swapped_coordinates'],
      [7, 'invalid_coordinates'],
      [8, 'outside_district'],
      [9, 'address_not_found'],
      [10, 'missing_locality'],
      [11, 'missing_position'],
      [12, 'unknown_category'],
      [13, 'too_many_cells'],
      [14, 'duplicate_row'],
    ]);
  });

  it('locates a row by its address, as approximate until staff move it', async () => {
    const options = { assumeDistrict: true, defaultCategory: 'shop' };
    const { warnings } = await importRows([['Bolt', '', 'Hársfa u. 12']], options);
    expect(listCodes(warnings)).toEqual([[2, 'approximate_position']]);
    const [place] = await listPlaces();
    const { position } = locateAddress(backend.context.districtMap.streets, 'Hársfa utca 12.');
    expect(place).toMatchObject({ ...position, category: 'shop', isPositionApproximate: true });
    expect((await editPlace(place, POSITION)).body.isPositionApproximate).toBe(false);
  });

  it('imports a row without its unusable hours, phone and website, and says so', async () => {
    const row = [...BAKERY_ROW.with(5, 'a portán'), 'info@a.example', 'nyáron 9-17'];
    const { warnings } = await importRows([row]);
    const codes = warnings.map(({ code }) => code);
    expect(codes).toEqual(['hours_not_weekly', 'invalid_phone', 'invalid_web']);
    expect(await listPlaces()).toMatchObject([{ hours: [], phone: null, web: null }]);
  });

  it('reads a way by its centre and contact tags', async () => {
    const tags = {
      ...{ name: 'Rév', amenity: 'cafe', 'addr:street': 'Fő utca', 'addr:housenumber': '5' },
      ...{ 'contact:phone': '+36 1 555 0101;+36 1 555 0102', opening_hours: '10:00-02:00' },
    };
    const result = await importElements({ type: 'way', id: 7, center: POSITION, tags }, null);
    expect(listCodes(result.rejectedRows)).toEqual([[2, 'missing_name']]);
    const [place] = await listPlaces();
    expect(place).toMatchObject({ ...POSITION, osmId: 'way/7', category: 'food' });
    expect(place).toMatchObject({ address: 'Fő utca 5.', phone: '+36 1 555 0101' });
    expect(place.hours).toEqual(createHours('10:00', '02:00'));
  });
});

describe('importing again', () => {
  it('updates by name and address, and keeps what staff edited by hand', async () => {
    await importRows([BAKERY_ROW]);
    const [place] = await listPlaces();
    const edits = { name: 'Kovász Kézműves Pékség', phone: '06 1 555 0999' };
    await editPlace(place, edits);

    const changedRow = [...BAKERY_ROW.with(2, '1085 Budapest, Fő u. 5'), 'pekseg.example'];
    const result = await importRows([changedRow]);
    expect(result).toMatchObject({ createdCount: 0, updatedCount: 1, unchangedCount: 0 });
    expect(result.warnings).toMatchObject([{ code: 'edits_kept', value: 'name,phone' }]);
    expect(await listPlaces()).toMatchObject([
      { id: place.id, ...edits, web: 'https://pekseg.example' },
    ]);
    expect(await importRows([changedRow])).toMatchObject({ createdCount: 0, unchangedCount: 1 });
  });

  it('keeps an exact position and the fields that the file has no column for', async () => {
    await importRows([BAKERY_ROW]);
    await postImport(editor, 'Név;Település;Cím\nKovászos Pékség;Dunaliget;Fő utca 5.');
    expect(await listPlaces()).toMatchObject([{ ...POSITION, phone: BAKERY_ROW[5], version: 1 }]);
  });

  it('recognises a place in a file with no addresses, and again in the first file', async () => {
    await importRows([BAKERY_ROW]);
    await postImport(editor, 'Név;Lat;Lon;Web\nKovászos Pékség;47.5301;19.06;pekseg.example');
    await importRows([BAKERY_ROW]);
    expect(await listPlaces()).toMatchObject([{ ...POSITION, version: 3 }]);
  });

  it('fills in a place that staff created, without duplicating it', async () => {
    await createTestPlace(backend, { name: 'Kovászos pékség', address: 'Fő utca 5' });
    await importRows([BAKERY_ROW]);
    expect(await listPlaces()).toMatchObject([{ category: 'institution', phone: BAKERY_ROW[5] }]);
  });

  it('tells namesakes with no address apart by position, also after staff move one', async () => {
    const rows = [47.53, 47.532].map((lat) => ['Játszótér', 'látnivaló', '', lat, 19.06]);
    expect((await importRows(rows)).createdCount).toBe(2);
    await editPlace((await listPlaces())[0], { lat: 47.535 });
    expect(await importRows(rows)).toMatchObject({ createdCount: 0, updatedCount: 2 });
  });

  it('follows an OpenStreetMap id through a renaming, and leaves a deleted one out', async () => {
    await importElements(createNode(1, { name: 'Közért' }), createNode(2, { name: 'Közért' }));
    const deleted = (await listPlaces()).find(({ osmId }) => osmId === 'node/2');
    await editor.delete(`/staff/places/${deleted.id}`);
    const result = await importElements(
      createNode(1, { name: 'Csemege' }),
      createNode(2, { name: 'Közért' }),
    );
    expect(listCodes(result.rejectedRows)).toEqual([[2, 'deleted_by_staff']]);
    expect(await listPlaces()).toMatchObject([{ osmId: 'node/1', name: 'Csemege' }]);
  });

  it('creates a place once when one file is sent three times at once', async () => {
    const results = await Promise.all([1, 2, 3].map(() => importRows([BAKERY_ROW])));
    expect(results.map(({ createdCount }) => createdCount).sort()).toEqual([0, 0, 1]);
  });
});

describe('getLocality', () => {
  it.each([
    [{ address: '1085 Budapest, József körút 37.' }, 'inside'],
    [{ address: 'József krt. 37, Bp., H-1085' }, 'inside'],
    [{ address: 'Budapest VIII., József körút 37.' }, 'inside'],
    [{ address: 'Bp. VIII. József körút 37.' }, 'inside'],
    [{ address: 'Budapest-Józsefváros, József körút 37.' }, 'inside'],
    [{ address: 'József körút 37.', settlement: 'Budapest 08. ker.' }, 'inside'],
    [
      { address: 'József körút 37.', settlement: 'Budapest VIII. ker.', postcode: '1428' },
      'inside',
    ],
    [{ address: 'Baross utca 1.', settlement: 'Budapest XVIII. ker.' }, 'outside'],
    [{ address: '1047 Budapest, Baross utca 1.' }, 'outside'],
    [{ address: '5000 Szolnok Baross utca 1.' }, 'outside'],
    [{ address: 'Baross utca 1., Szolnok' }, 'outside'],
    [{ address: 'Budapest, II. János Pál pápa tér 3.' }, 'unknown'],
    [{ address: 'Baross utca 1., földszint' }, 'unknown'],
  ])('finds %j %s', (record, expected) => {
    expect(getLocality(record, { name: 'Józsefváros', number: 8 })).toBe(expected);
  });
});
