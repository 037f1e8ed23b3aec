import { createHours, createPlaceInput, createTestPlace } from '@kapualj/dev/testing/places';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { placeListSchema } from '@kapualj/domain/places';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

const backend = setUpBackend();
let editor;
beforeAll(async () => void (editor = await backend.signInStaff('editor')));

const postPlace = (overrides) => editor.post('/staff/places', createPlaceInput(backend, overrides));

async function findPublicPlace(id) {
  const { body } = await backend.guest.get('/places');
  expect(placeListSchema.parse(body)).toEqual(body);
  return body.items.find((place) => place.id === id);
}

async function uploadImage(background) {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background } });
  const form = new FormData();
  form.append('file', new Blob([await image.png().toBuffer()]), 'kep.png');
  return (await editor.post('/staff/images', form)).body.imageUrl;
}

describe('GET /places', () => {
  it('reflects a creation, an update and a deletion at once', async () => {
    expect((await backend.guest.get('/places')).body).toEqual({ items: [], nextCursor: null });
    const photos = [await uploadImage('red'), await uploadImage('blue')];
    const fields = { name: 'A "Rév" <b>', phone: '+36 1 555 0100', photos };
    const { status, body } = await postPlace({ ...fields, hours: createHours('10:00', '02:00') });
    expect(status).toBe(201);
    expect(await findPublicPlace(body.id)).toEqual({
      ...createPlaceInput(backend, fields),
      id: body.id,
      web: null,
      hours: createHours('10:00', '02:00'),
    });

    await editor.put(`/staff/places/${body.id}`, { ...body, name: 'Új név' });
    expect(await findPublicPlace(body.id)).toMatchObject({ name: 'Új név', photos });

    expect((await editor.delete(`/staff/places/${body.id}`)).status).toBe(204);
    expect(await findPublicPlace(body.id)).toBeUndefined();
  });

  it('serialises an unchanged list once, whatever the query string and other writes', async () => {
    const { responseCache } = backend.context;
    async function loadCachedBody(path) {
      await backend.guest.get(path);
      return responseCache.get('/places').compressed.body;
    }
    await postPlace();
    const firstBody = await loadCachedBody('/places');
    await editor.post('/staff/topics', { name: 'Sport' });
    expect(await loadCachedBody('/places?unknown=1')).toBe(firstBody);
    expect(responseCache.get('/places?unknown=1')).toBeUndefined();
  });
});

describe('/staff/places', () => {
  it('normalises values as people type them', async () => {
    const hours = createHours('08:00', '24:00', [1]);
    const { body } = await postPlace({ web: ' www.example.hu ', phone: ' ', hours });
    expect(body).toMatchObject({
      web: 'https://www.example.hu',
      phone: null,
      hours: createHours('08:00', '00:00', [1]),
    });
  });

  it.each([
    ['name', { name: '  ' }],
    ['web', { web: 'javascript:alert(1)' }],
    ['phone', { phone: 'a portán' }],
    ['hours.0.open', { hours: [{ weekday: 1, open: '25:00', close: '10:00' }] }],
    ['hours.0.weekday', { hours: [{ weekday: 7, open: '08:00', close: '10:00' }] }],
    ['photos.0', { photos: ['https://example.com/a.jpg'] }],
  ])('returns 400 that names %s', async (field, overrides) => {
    const { status, body } = await postPlace(overrides);
    expect([status, body.errors[0].field]).toEqual([400, field]);
  });

  it('returns 409 for a stale version and keeps the newer values', async () => {
    const place = await createTestPlace(backend);
    const path = `/staff/places/${place.id}`;
    await editor.put(path, { ...place, name: 'Első' });
    const { status, body } = await editor.put(path, { ...place, name: 'Második' });
    expect([status, body.code]).toEqual([409, 'version_conflict']);
    expect((await editor.get(path)).body.name).toBe('Első');
  });

  it('searches without accents and pages in name order', async () => {
    const names = ['Ártéri Művelődési Ház', 'Belső Művelődési Ház', 'Óvárosi Művelődési Ház'];
    for (const name of names.toReversed()) await createTestPlace(backend, { name });
    const path = '/staff/places?q=muvelodesi&limit=2';
    const first = (await editor.get(path)).body;
    const second = (await editor.get(`${path}&cursor=${first.nextCursor}`)).body;
    expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(names);
    expect(second.nextCursor).toBeNull();
  });

  it('returns 403 for a role other than editor', async () => {
    const handler = await backend.signInStaff('report_handler');
    expect((await handler.post('/staff/places', createPlaceInput(backend))).status).toBe(403);
  });
});
