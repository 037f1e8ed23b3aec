import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import browser from './hu/browser.json';
import common from './hu/common.json';
import events from './hu/events.json';
import home from './hu/home.json';
import map from './hu/map.json';
import more from './hu/more.json';
import news from './hu/news.json';
import notifications from './hu/notifications.json';
import places from './hu/places.json';
import reports from './hu/reports.json';
import session from './hu/session.json';
import surveys from './hu/surveys.json';
import tickets from './hu/tickets.json';
import transport from './hu/transport.json';

const translation = {
  browser,
  common,
  events,
  home,
  map,
  more,
  news,
  notifications,
  places,
  reports,
  session,
  surveys,
  tickets,
  transport,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'hu',
  resources: { hu: { translation } },
  initAsync: false,
  // React renders every string as text, so escaping here would show the entities.
  interpolation: { escapeValue: false },
});
