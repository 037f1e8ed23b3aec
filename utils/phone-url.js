// A Hungarian number has a fixed length, which tells it from an extension that follows it.
const HUNGARIAN_NUMBER_PATTERN = /^(\+36|06)((2[01]|3[01]|[57]0)\d{7}|\d{8})/;

/** The `tel:` address of the first number in `text`, however it is punctuated. */
export function getPhoneUrl(text) {
  const digits = (text.match(/[+\d][\d\s()./\u2010-\u2015-]*/)?.[0] ?? '').replace(/[^+\d]/g, '');
  return `tel:${digits.match(HUNGARIAN_NUMBER_PATTERN)?.[0] ?? digits}`;
}
