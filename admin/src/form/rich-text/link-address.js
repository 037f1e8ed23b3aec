const EMAIL_ADDRESS = /^[^\s@/:]+@[^\s@/]+\.\w+$/;
const PHONE_NUMBER = /^\+?[\d\s()/-]{6,}$/;
const WEB_ADDRESS = /^(https?:\/\/)?[^\s/:.]+(\.[^\s/:.]+)+(:\d+)?([/?#].*)?$/i;

/** The `href` of a web address, e-mail address or phone number as people type it, else `null`. */
export function parseLinkAddress(text) {
  const address = text.trim().replace(/^(mailto|tel):/i, '');
  if (EMAIL_ADDRESS.test(address)) return `mailto:${address}`;
  if (PHONE_NUMBER.test(address)) return `tel:${address.replace(/[^+\d]/g, '')}`;
  const match = WEB_ADDRESS.exec(address);
  return match && (match[1] ? address : `https://${address}`);
}
