import { WORD_CLIPBOARD_HTML, createWordListItem } from '@kapualj/dev/testing/news';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createExcerpt } from './plain-text.js';
import { rebaseImageUrls, sanitizeRichText } from './rich-text.js';

const IMAGE_PATH = '/images/0b9f6a52-7f0e-4c0a-9d53-1c2f3a4b5c6d/full.webp';
const sanitizeBody = (html) => sanitizeRichText({ publicUrl: 'https://app.example' }, html);

describe('sanitizeRichText', () => {
  it('keeps the structure of a paste from Word and nothing else', () => {
    expect(sanitizeBody(WORD_CLIPBOARD_HTML).replace(/>\s+</g, '><')).toBe(
      '<h2>Tudnivalók</h2><p>A lezárás <strong>két hétig</strong> tart.</p>' +
        '<ul><li>Gyalog járható<ul><li>Babakocsival is</li></ul></li></ul>' +
        '<ol><li>Bontás</li><li><em>Aszfaltozás</em></li></ol>' +
        '<table><tr><td><p>Hétfő</p></td><td><p>8–16</p></td></tr></table>',
    );
  });

  it('turns any sequence of Word list paragraphs into as many items, in order', () => {
    const listItems = fc.record({
      listId: fc.nat(2),
      level: fc.integer({ min: 1, max: 4 }),
      marker: fc.constantFrom('·', 'o', '1.', 'a)', 'IV.'),
      text: fc.stringMatching(/^[a-zéő]{1,8}$/),
    });
    fc.assert(
      fc.property(fc.array(listItems), (items) => {
        const html = sanitizeBody(items.map(createWordListItem).join(''));
        expect(html.match(/(?<=<li>)[^<]*/g) ?? []).toEqual(items.map(({ text }) => text));
      }),
    );
  });

  it('keeps only images of the image store, on the current host', () => {
    const html = sanitizeBody(
      `<img src="https://tracker.example/a.gif"><img src="data:image/png;base64,AAAA"><img>` +
        `<img src="https://old.example${IMAGE_PATH}" alt="Tér" onerror="run()">`,
    );
    expect(html).toBe(`<img src="https://app.example${IMAGE_PATH}" alt="Tér" />`);
    expect(rebaseImageUrls({ publicUrl: 'https://new.example' }, html)).toContain(
      `"https://new.example${IMAGE_PATH}"`,
    );
  });

  it('lets no script through, however the markup is combined', () => {
    const fragments = fc.constantFrom(
      ...[
        '<script>',
        '</script>',
        '<svg onload=run()>',
        '<iframe src=x>',
        '<style>',
        '<p>',
        '</p>',
      ],
      ...[
        '<a href="javascript:run()">',
        '<a href=" jav&#x09;ascript:run()">',
        '<img src=x onerror=run()>',
      ],
      ...['<p style="mso-list:l0 level1" onclick=run()>', '<![if !supportLists]>', '<![endif]>'],
      ...['<!--', '-->', '<', '>', '"', 'szöveg'],
    );
    fc.assert(
      fc.property(fc.array(fragments), (parts) => {
        const tags = sanitizeBody(parts.join('')).match(/<[^>]*>?/g) ?? [];
        expect(tags.filter((tag) => !/^<\/?(p|a|ul|ol|li)>$/.test(tag))).toEqual([]);
      }),
    );
  });

  it('refuses markup that is nested too deep, but not a long text', () => {
    expect(() => sanitizeBody('<b>'.repeat(150_000))).toThrow('limit of 64 nested elements');
    expect(sanitizeBody('<p>a<br>b'.repeat(1000))).toBe('<p>a<br />b</p>'.repeat(1000));
  });
});

it('cuts an excerpt between words and separates blocks', () => {
  expect(createExcerpt('<h2>Cím</h2><table><tr><td>A &amp; B</td><td>C</td></tr></table>')).toBe(
    'Cím A & B C',
  );
  expect(createExcerpt(`<p>${'hosszú '.repeat(50)}</p>`)).toMatch(/^(hosszú ){21}hosszú…$/);
});
