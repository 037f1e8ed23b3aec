import { convertWordLists } from '@kapualj/domain/word-lists';
import { STORED_IMAGE_SELECTOR } from './editor-extensions.js';

const SELECTORS_BY_HEADING_TAG = { h2: 'h1, p.MsoTitle', h3: 'h4, h5, h6' };

/** `{html, omittedImageCount}`: clipboard HTML in the structure that the editor understands. */
export function preparePastedHtml(clipboardHtml) {
  const { body } = new DOMParser().parseFromString(convertWordLists(clipboardHtml), 'text/html');
  for (const [tagName, selector] of Object.entries(SELECTORS_BY_HEADING_TAG)) {
    for (const element of body.querySelectorAll(selector)) {
      const heading = body.ownerDocument.createElement(tagName);
      heading.append(...element.childNodes);
      element.replaceWith(heading);
    }
  }
  const omittedImages = body.querySelectorAll(`img:not(${STORED_IMAGE_SELECTOR})`);
  for (const image of omittedImages) image.remove();
  for (const paragraph of body.querySelectorAll('p[class^="Mso"]')) {
    if (!paragraph.textContent.trim()) paragraph.remove();
  }
  return { html: body.innerHTML, omittedImageCount: omittedImages.length };
}
