const BLOCKED_PROTOCOLS = ['javascript:', 'file:', 'content:', 'data:', 'blob:', 'about:'];

export function parseUrl(url) {
  try {
    return new URL(url);
  } catch {
    return null;
  }
}

/**
 * Where `url` may open: `browser` (the in-app browser, for HTTPS), `system` (phone, SMS, e-mail,
 * other apps and plain HTTP) or `blocked`. `trustedOrigins` count as HTTPS.
 */
export function getLinkTarget(url, trustedOrigins = []) {
  const parsedUrl = parseUrl(url);
  if (!parsedUrl || BLOCKED_PROTOCOLS.includes(parsedUrl.protocol)) return 'blocked';
  const isSecure = parsedUrl.protocol === 'https:' || trustedOrigins.includes(parsedUrl.origin);
  return isSecure ? 'browser' : 'system';
}

/** The same for a web view's navigation request. A card check builds its frames from `about:blank`. */
export function getNavigationTarget({ url, isTopFrame = true }, trustedOrigins) {
  if (/^about:(blank|srcdoc)/.test(url)) return isTopFrame ? 'blocked' : 'browser';
  const target = getLinkTarget(url, trustedOrigins);
  return !isTopFrame && target === 'system' && /^http:/i.test(url) ? 'blocked' : target;
}

/**
 * The addresses to offer the system for `url`, in order. Android pages start an app with
 * `intent://path#Intent;scheme=bank;S.browser_fallback_url=...;end`, which `Linking` cannot open.
 */
export function getSystemUrls(url) {
  const [, path, parameterList] = url.match(/^intent:(.*)#Intent;(.*)end;?$/i) ?? [];
  if (path === undefined) return [url];
  const parameters = new URLSearchParams(parameterList.replaceAll(';', '&'));
  const appUrl = parameters.has('scheme') ? `${parameters.get('scheme')}:${path}` : path;
  return [appUrl, parameters.get('S.browser_fallback_url')].filter(
    (candidate) => getLinkTarget(candidate) !== 'blocked',
  );
}
