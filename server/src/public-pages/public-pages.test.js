import { randomUUID } from 'node:crypto';
import { storeCoverArt } from '@kapualj/dev/sample-data/cover-art';
import { createTestEvent } from '@kapualj/dev/testing/events';
import { createTestNewsItem } from '@kapualj/dev/testing/news';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { expect, it } from 'vitest';

const MARKUP = '"><script>run()</script>';
const ESCAPED_MARKUP = '&quot;&gt;&lt;script&gt;run()&lt;/script&gt;';

const backend = setUpBackend({
  environment: {
    APPLE_TEAM_ID: 'TEAM123456',
    IOS_BUNDLE_ID: 'hu.example.app',
    ANDROID_PACKAGE: 'hu.example.app',
    ANDROID_CERTIFICATE_FINGERPRINTS: 'aa:bb, CC:DD',
  },
});

it('renders a news item with Open Graph tags and a link into the app, and no script', async () => {
  const { imageUrl } = await storeCoverArt(backend.context, 'leaf', 'green');
  const { id } = await createTestNewsItem(backend, {
    title: MARKUP,
    body: '<p>Új <b>fák</b><script>run()</script></p>',
    imageUrl,
    imageAlt: MARKUP,
  });
  const { headers, body } = await backend.guest.get(`/hirek/${id}?fbclid=1`);
  expect(headers.get('content-type')).toBe('text/html; charset=utf-8');
  const properties = {
    title: ESCAPED_MARKUP,
    description: 'Új fák',
    image: imageUrl,
    url: `${backend.url}/hirek/${id}`,
  };
  for (const [name, content] of Object.entries(properties)) {
    expect(body).toContain(`<meta property="og:${name}" content="${content}" />`);
  }
  expect(body).toContain('<p>Új <strong>fák</strong></p>');
  expect(body).toContain(`href="kapualj://news/${id}"`);
  expect(body).not.toContain('<script');
});

it('renders an event in Budapest time and keeps its description as text', async () => {
  const { id } = await createTestEvent(backend, {
    description: MARKUP,
    startsAt: '2099-07-01T17:00:00Z',
    endsAt: '2099-07-01T19:00:00Z',
    ticketTypes: [{ name: 'Felnőtt', priceHuf: 3500, capacity: 10 }],
  });
  const { body } = await backend.guest.get(`/esemenyek/${id}`);
  for (const text of [
    ESCAPED_MARKUP,
    '2099. 07. 01. 19:00',
    'Felnőtt: 3\u00a0500\u00a0Ft',
    `kapualj://events/${id}`,
  ]) {
    expect(body).toContain(text);
  }
});

it('answers a draft, an unknown id and a truncated link with a Hungarian 404 page', async () => {
  const draftItem = await createTestNewsItem(backend, { isDraft: true });
  const draftEvent = await createTestEvent(backend, { isDraft: true });
  for (const path of [
    `/hirek/${draftItem.id}`,
    `/esemenyek/${draftEvent.id}`,
    `/hirek/${randomUUID()}`,
    '/hirek/0b9f',
  ]) {
    const { status, body } = await backend.guest.get(path);
    expect([status, body]).toEqual([404, expect.stringContaining('Ez az oldal nem található')]);
  }
});

it('gives the sign-in return page no way to pass the token on', async () => {
  const { status, body } = await backend.guest.get('/app/sign-in-return');
  expect(status).toBe(200);
  expect(body).not.toMatch(/<script|http-equiv/);
  expect(body.match(/kapualj:[^"]*/g)).toEqual(['kapualj://']);
});

it('names the configured apps in the association files', async () => {
  const apple = await backend.guest.get('/.well-known/apple-app-site-association');
  expect(apple.body).toMatchObject({
    applinks: {
      details: [
        {
          appIDs: ['TEAM123456.hu.example.app'],
          components: expect.arrayContaining([{ '/': '/hirek/*' }]),
        },
      ],
    },
    webcredentials: { apps: ['TEAM123456.hu.example.app'] },
  });
  const android = await backend.guest.get('/.well-known/assetlinks.json');
  expect(android.body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'hu.example.app',
    sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
  });
});
