import fc from 'fast-check';
import { expect, it } from 'vitest';
import { resolveSystemLink } from './system-link-routes';

it('maps a shared page to its screen, whatever a social network appends', () => {
  const suffixes = fc.constantFrom('', '/', '?fbclid=IwAR0', '/?utm_source=mail#top');
  fc.assert(
    fc.property(fc.uuid(), suffixes, (id, suffix) => {
      expect(resolveSystemLink(`https://app.example.hu/hirek/${id}${suffix}`)).toBe(`/news/${id}`);
      expect(resolveSystemLink(`https://app.example.hu/esemenyek/${id}${suffix}`)).toBe(
        `/events/${id}`,
      );
    }),
  );
});

it("leaves a link in the app's own scheme to the router", () => {
  expect(resolveSystemLink('kapualj://tickets')).toBe('kapualj://tickets');
});

it.each([
  'https://app.example.hu/app/sign-in-return#idToken=secret',
  'kapualj://app/sign-in-return#error=access_denied',
  'kapualj://browser?url=https://example.com',
  'kapualj:///browser?%75rl=https://example.com',
  'kapualj://browser?from=1%26url%3Dhttps://example.com',
  'kapualj://browser?%2575rl=https://example.com',
  'kapualj://transport/stop?id=1&name=Text',
  'not a link',
  '',
])('does not navigate for %j', (link) => {
  expect(resolveSystemLink(link)).toBeNull();
});
