import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getLinkTarget, getNavigationTarget, getSystemUrls } from './link-policy';

it.each([
  ['https://example.hu/a?b=c', 'browser'],
  [' HTTPS://example.hu', 'browser'],
  ['http://example.hu', 'system'],
  ['tel:+3612345678', 'system'],
  ['sms:+36301234567?body=ABC123', 'system'],
  ['bankapp://confirm?id=1', 'system'],
  ['java\nscript:alert(1)', 'blocked'],
  ['file:///data/kapualj.db', 'blocked'],
  ['data:text/html,x', 'blocked'],
  ['example.hu', 'blocked'],
  [undefined, 'blocked'],
])('sends %j to: %s', (url, expectedTarget) => {
  expect(getLinkTarget(url)).toBe(expectedTarget);
});

it('loads a web address in the app exactly when it is HTTPS, in any frame', () => {
  fc.assert(
    fc.property(fc.webUrl({ withQueryParameters: true }), fc.boolean(), (url, isTopFrame) => {
      fc.pre(URL.canParse(url));
      expect(getNavigationTarget({ url, isTopFrame }) === 'browser').toBe(url.startsWith('https:'));
    }),
  );
});

it("lets a frame be blank or start a bank's app, but not open the system browser", () => {
  const urls = ['about:blank', 'bankapp://confirm', 'http://example.hu'];
  const targets = urls.map((url) => getNavigationTarget({ url, isTopFrame: false }));
  expect(targets).toEqual(['browser', 'system', 'blocked']);
});

it.each([
  ['tel:112', ['tel:112']],
  [
    'intent://pay?id=1#Intent;scheme=bank;package=hu.bank;S.browser_fallback_url=https%3A%2F%2Fbank.example%2Fapp;end',
    ['bank://pay?id=1', 'https://bank.example/app'],
  ],
  ['intent:///data/kapualj.db#Intent;scheme=file;end', []],
])('offers the system the addresses of %s', (url, expectedUrls) => {
  expect(getSystemUrls(url)).toEqual(expectedUrls);
});
