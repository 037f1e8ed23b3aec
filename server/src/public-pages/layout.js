import { getDistrictSettings } from '../config/district-settings.js';
import { html, trustHtml } from '../html/template.js';
import { PAGE_STYLES } from './styles.js';

// A universal link does not leave the browser from a page of its own host, so the button uses this.
const APP_SCHEME = 'kapualj';
const STYLE_ELEMENT = trustHtml(`<style>${PAGE_STYLES}</style>`);

const renderOpenGraphTags = (properties) =>
  Object.entries(properties).map(
    ([name, content]) => content && html`<meta property="og:${name}" content="${content}" />`,
  );

/**
 * A complete HTML document. `page` is `{title, content, eyebrow?, description?, imageUrl?,
 * imageAlt?, path?, appPath?}`; one without a `path` is not indexed.
 */
export async function renderPage(context, page) {
  const { title, content, eyebrow, description, imageUrl, imageAlt, path, appPath } = page;
  const { name, links } = await getDistrictSettings(context);
  const openGraphTags = renderOpenGraphTags({
    type: 'article',
    locale: 'hu_HU',
    site_name: `Kapualj – ${name}`,
    title,
    description,
    url: context.settings.publicUrl + path,
    image: imageUrl,
    'image:alt': imageAlt,
  });
  return html`<!doctype html>
    <html lang="hu">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} – ${name}</title>
        <link rel="icon" href="data:," />
        ${description && html`<meta name="description" content="${description}" />`}
        ${path ? openGraphTags : html`<meta name="robots" content="noindex" />`} ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <p class="eyebrow">${name}</p>
          <p class="wordmark">KAPU<span>ALJ</span></p>
        </header>
        <main>
          ${imageUrl && html`<img class="cover" src="${imageUrl}" alt="${imageAlt}" />`}
          ${eyebrow && html`<p class="eyebrow">${eyebrow}</p>`}
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <p>Hírek, programok, jegyek és ügyintézés a kerület hivatalos alkalmazásában.</p>
          <a class="button" href="${APP_SCHEME}://${appPath}">Megnyitás az alkalmazásban</a>
          ${links.appStore && html`<a href="${links.appStore}">App Store</a>`}
          ${links.playStore && html`<a href="${links.playStore}">Google Play</a>`}
        </footer>
      </body>
    </html>`.toString();
}
