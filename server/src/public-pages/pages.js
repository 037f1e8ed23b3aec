import { isFreeEntry } from '@kapualj/domain/events';
import { formatDate, formatDateTime, formatPriceHuf, formatTime } from '@kapualj/domain/format';
import { createExcerpt } from '../html/plain-text.js';
import { html, trustHtml } from '../html/template.js';

function formatPeriod({ startsAt, endsAt }) {
  const formatEnd = formatDate(startsAt) === formatDate(endsAt) ? formatTime : formatDateTime;
  return `${formatDateTime(startsAt)} – ${formatEnd(endsAt)}`;
}

export const createNewsPage = ({ id, body, topicNames, publishedAt, roadClosure, ...item }) => ({
  ...item,
  path: `/hirek/${id}`,
  appPath: `news/${id}`,
  eyebrow: topicNames.join(' · '),
  description: createExcerpt(body),
  content: [
    html`<p class="details">${formatDateTime(publishedAt)}</p>`,
    roadClosure && html`<p class="notice">A lezárás ideje: ${formatPeriod(roadClosure)}</p>`,
    trustHtml(body),
  ],
});

function renderPrices(event) {
  if (isFreeEntry(event)) return html`<p>A belépés ingyenes.</p>`;
  const items = event.ticketTypes.map(
    ({ name, priceHuf, remainingCount }) =>
      html`<li>${name}: ${formatPriceHuf(priceHuf)}${remainingCount === 0 && ' (elfogyott)'}</li>`,
  );
  return html`<h2>Jegyek</h2>
    <ul>
      ${items}
    </ul>`;
}

export function createEventPage(event) {
  const { id, category, place, isCancelled } = event;
  const venue = [place.name, place.address].filter(Boolean).join(', ');
  return {
    ...event,
    path: `/esemenyek/${id}`,
    appPath: `events/${id}`,
    eyebrow: category,
    description: `${isCancelled ? 'Elmarad' : formatDateTime(event.startsAt)} · ${venue}`,
    content: [
      html`<p class="details">${formatPeriod(event)}<br />${venue}</p>`,
      isCancelled && html`<p class="notice cancelled">Az esemény elmarad.</p>`,
      html`<p class="description">${event.description}</p>`,
      !isCancelled && renderPrices(event),
    ],
  };
}

export const NOT_FOUND_PAGE = {
  title: 'Ez az oldal nem található',
  content: html`<p>Lehet, hogy a hivatkozás hiányos, vagy a tartalmat időközben visszavonták.</p>`,
};

/**
 * Shown only when the verified app link did not open the app. The ID token in the address's
 * fragment goes no further, because any app can claim a custom scheme.
 */
export const SIGN_IN_RETURN_PAGE = {
  title: 'A bejelentkezés nem fejeződött be',
  content: html`<p>A böngésző nem tudta megnyitni a Kapualj alkalmazást.</p>
    <p>
      A telefon beállításaiban engedélyezze, hogy a Kapualj megnyissa a támogatott linkeket, majd
      jelentkezzen be újra az alkalmazásban.
    </p>`,
};
