import escapeHtml from 'escape-html';

class TrustedHtml extends String {}

/** Marks `markup` as safe to insert. Only for constants and sanitised rich text. */
export const trustHtml = (markup) => new TrustedHtml(markup);

function toMarkup(value) {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (value instanceof TrustedHtml) return value;
  return value === null || value === undefined || value === false ? '' : escapeHtml(value);
}

/** A template tag that escapes its values, except other templates. Arrays are concatenated. */
export const html = (strings, ...values) =>
  trustHtml(String.raw({ raw: strings }, ...values.map(toMarkup)));
