import { parseUrl } from './link-policy';

const ROUTES_BY_PUBLIC_PAGE = { hirek: 'news', esemenyek: 'events' };
const PUBLIC_PAGE_PATTERN = /^\/(hirek|esemenyek)\/([\w-]+)/;

/** The route for a `link` that the system hands to the app, or null if it must not navigate. */
export function resolveSystemLink(link) {
  const url = parseUrl(link);
  // The sign-in session reads its own return link.
  if (!url || link.includes('app/sign-in-return')) return null;
  const [, page, id] = url.pathname.match(PUBLIC_PAGE_PATTERN) ?? [];
  if (page) return `/${ROUTES_BY_PUBLIC_PAGE[page]}/${id}`;
  // A parameter would let anyone show their own page or text inside the district's app. The router
  // decodes a query twice, so checking the parameters' names is not enough.
  return link.includes('?') ? null : link;
}
