import { convertWordLists } from '@kapualj/domain/word-lists';
import sanitizeHtml from 'sanitize-html';
import { ApiError } from '../http/api-error.js';
import { getImageUrls, parseImageId } from '../images/image-store.js';

// Word separates paragraphs with empty ones.
const EMPTY_PARAGRAPH = /<p>(?:\s|<br \/>|<\/?(?:strong|em|u)>){0,100}<\/p>/g;
// Parsing takes quadratic time in the depth, and renderers recurse through it.
const MAX_NESTING_DEPTH = 64;

const SANITIZER_OPTIONS = {
  allowedTags: [
    ...['p', 'h2', 'h3', 'ul', 'ol', 'li', 'blockquote', 'br', 'hr', 'img'],
    ...['a', 'strong', 'em', 'u', 's', 'sub', 'sup'],
    ...['table', 'thead', 'tbody', 'tr', 'th', 'td'],
  ],
  allowedAttributes: {
    a: ['href'],
    img: ['src', 'alt'],
    ol: ['start'],
    th: ['colspan', 'rowspan'],
    td: ['colspan', 'rowspan'],
  },
  allowedSchemes: ['https', 'http', 'mailto', 'tel'],
  allowProtocolRelative: false,
  nonTextTags: ['script', 'style', 'textarea', 'option', 'xmp', 'title', 'xml', 'noscript'],
  exclusiveFilter: ({ tag, attribs }) => tag === 'img' && !attribs.src,
};

// The page's own title is the only first-level heading.
const TAG_REPLACEMENTS = {
  h1: 'h2',
  h4: 'h3',
  h5: 'h3',
  h6: 'h3',
  b: 'strong',
  i: 'em',
  strike: 's',
  del: 's',
};

const getStoredImageUrl = (settings, url = '') =>
  getImageUrls(settings, parseImageId(url)).imageUrl;

function createDepthGuard() {
  let depth = 0;
  return {
    onOpenTag() {
      depth += 1;
      if (depth <= MAX_NESTING_DEPTH) return;
      throw new ApiError(
        400,
        'html_too_deep',
        `HTML exceeds the limit of ${MAX_NESTING_DEPTH} nested elements`,
      );
    },
    onCloseTag() {
      depth -= 1;
    },
  };
}

/**
 * Reduces `html` to an allow-list. An image is kept only if it is in the image store, because
 * loading any other would reveal the reader's address to a third party.
 */
export function sanitizeRichText(settings, html) {
  const transformImage = (tagName, { src, alt = '' }) => ({
    tagName,
    attribs: { src: getStoredImageUrl(settings, src) ?? '', alt },
  });
  return sanitizeHtml(convertWordLists(html), {
    ...SANITIZER_OPTIONS,
    ...createDepthGuard(),
    transformTags: { ...TAG_REPLACEMENTS, img: transformImage },
  })
    .replace(EMPTY_PARAGRAPH, '')
    .trim();
}

/** Points the images of sanitised `html` at the current PUBLIC_URL, which may have changed. */
export const rebaseImageUrls = (settings, html) =>
  html.replace(/(?<=<img src=")[^"]+/g, (url) => getStoredImageUrl(settings, url));
