import { compile } from 'html-to-text';

const EXCERPT_LENGTH = 160;

/** The text of `html`, with line breaks between its blocks. */
export const convertHtmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['img', 'hr', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...['th', 'td'].map((selector) => ({ selector, format: 'block' })),
    ...[1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, format: 'paragraph' })),
  ],
});

/** The start of the text of `html` on one line, cut between words. */
export function createExcerpt(html) {
  const text = convertHtmlToText(html).replace(/\s+/g, ' ').trim();
  if (text.length <= EXCERPT_LENGTH) return text;
  return `${text.slice(0, EXCERPT_LENGTH).replace(/ \S*$/, '').toWellFormed()}…`;
}
