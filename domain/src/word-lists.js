const PARAGRAPH_BOUNDARY = /(?=<p[\s>])|(?<=<\/p>)/i;
const PARAGRAPH_START_TAG = /^<p\s[^<>]*>/i;
const LIST_STYLE = /mso-list:\s*l(\d+)\s+level(\d)/i;
const MARKER_START = /<!(?:--)?\[if !supportLists\](?:--)?>/i;
const MARKER_END = /<!(?:--)?\[endif\](?:--)?>/i;
const NUMBERED_MARKER = /^\s*\(?[0-9a-z]+[.)]/i;

/** Splits `html` at the first match of `separator`. Without a match, the first part is empty. */
function splitOnce(html, separator) {
  const match = separator.exec(html);
  if (!match) return ['', html];
  return [html.slice(0, match.index), html.slice(match.index + match[0].length)];
}

function parseListItem(paragraph) {
  const [startTag] = PARAGRAPH_START_TAG.exec(paragraph) ?? [''];
  const match = LIST_STYLE.exec(startTag);
  if (!match) return null;
  const innerHtml = paragraph.slice(startTag.length).replace(/<\/p>$/i, '');
  const [prefix, rest] = splitOnce(innerHtml, MARKER_START);
  const [marker, content] = rest === innerHtml ? ['', rest] : splitOnce(rest, MARKER_END);
  return {
    listId: match[1],
    level: Number(match[2]),
    tag: NUMBERED_MARKER.test(marker.replace(/<[^<>]*>|&nbsp;/g, '')) ? 'ol' : 'ul',
    content: prefix + content,
  };
}

/**
 * Word puts a list on the clipboard as paragraphs with a literal bullet or number and an `mso-list`
 * style. This turns them into nested `ul` and `ol` elements and leaves all other HTML as it is.
 */
export function convertWordLists(html) {
  const output = [];
  const openLists = [];

  function closeLists(shouldClose) {
    while (openLists.length > 0 && shouldClose(openLists.at(-1))) {
      output.push(`</li></${openLists.pop().tag}>`);
    }
  }

  for (const chunk of html.split(PARAGRAPH_BOUNDARY)) {
    const item = parseListItem(chunk);
    if (item) {
      closeLists(
        ({ level, listId }) =>
          level > item.level || (level === item.level && listId !== item.listId),
      );
      const isSibling = openLists.at(-1)?.level === item.level;
      if (!isSibling) openLists.push(item);
      output.push(isSibling ? '</li>' : `<${item.tag}>`, '<li>', item.content);
    } else if (openLists.length === 0 || chunk.trim()) {
      closeLists(() => true);
      output.push(chunk);
    }
  }
  closeLists(() => true);
  return output.join('');
}
