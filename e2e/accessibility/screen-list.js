/**
 * Every route of the app, with `records` filling in the ids. A screen has loaded once it shows
 * `text`. Each of its `steps` presses a button or fills the search field, then waits for a text.
 */
export const listScreens = (records) => [
  { route: '(tabs)/index', path: '/', text: 'Mai névnap' },
  { route: 'news/[id]', id: records.newsId, text: 'A lezárás ideje' },
  { route: 'news/search', text: 'Mit keres?', steps: [{ query: 'hársfa', text: 'Útlezárás' }] },
  { route: 'topics', text: 'Fejlesztés' },
  {
    route: '(tabs)/events',
    text: 'Ft',
    steps: [
      { button: 'Időpont', text: 'Hétvégén' },
      { dialogButton: 'Bezárás' },
      { button: 'Kategória', text: 'Minden kategória' },
      { dialogButton: 'Bezárás' },
    ],
  },
  { route: 'events/[id]', id: records.eventId, text: 'Felnőtt' },
  { route: 'checkout/[orderId]', id: records.orderId, text: 'Felnőtt' },
  { route: 'tickets/index', text: 'Próbakoncert' },
  { route: 'tickets/[id]', id: records.ticketId, text: 'Érvényes' },
  {
    route: '(tabs)/map',
    path: `/map?placeId=${records.placeId}`,
    text: 'Útvonal',
    steps: [{ button: 'Listanézet', text: /^\d+ hely, / }],
  },
  { route: 'places/[id]', id: records.placeId, text: 'Hétfő' },
  { route: '(tabs)/reports', text: 'Megoldva' },
  { route: 'reports/[id]', id: records.reportId, text: 'Kijavítottuk.' },
  { route: 'inbox', text: 'Próbakoncert' },
  { route: 'surveys/index', text: 'Révész tér' },
  { route: 'surveys/[id]', id: records.openSurveyId, text: 'Beküldés' },
  { route: 'surveys/[id]', id: records.closedSurveyId, text: '%' },
  {
    route: 'transport/index',
    text: 'perc',
    steps: [{ button: /Pontos|késés/, route: 'transport/trip', text: 'OpenStreetMap' }],
  },
  {
    route: 'transport/index',
    text: 'perc',
    steps: [
      { query: 'állomás', text: 'Állomás tér' },
      { button: /^Állomás tér/, route: 'transport/stop', text: 'perc' },
    ],
  },
  { route: 'transport/alerts', text: 'terel' },
  { route: '(tabs)/more', text: 'E-ügyintézés' },
  { route: 'browser', path: '/browser?url=https://portal.example', text: 'portal.example' },
  { route: 'settings/appearance', text: 'Szövegméret' },
  { route: 'settings/notifications', text: 'Csendes' },
  { route: 'about', text: 'Telefon' },
  { route: 'legal/[name]', id: 'accessibility', text: 'képernyőolvasó' },
  { route: '+not-found', path: '/missing', text: 'Ez a kapu nem vezet sehová' },
  {
    route: 'reports/new',
    text: 'Út, járda',
    steps: [
      { button: /^Egyéb/, text: 'Választás a galériából' },
      { button: /^Tovább/, text: 'Hozzávetőleges cím' },
      { button: 'Tovább', text: 'A hiba leírása' },
      { button: 'Beküldés', text: 'legalább 10 karaktert' },
    ],
  },
  {
    route: 'profile',
    text: 'Személyes adatok',
    steps: [
      { button: 'Név módosítása', text: 'Mentés' },
      { dialogButton: 'Bezárás' },
      { button: 'Kijelentkezés', text: 'Kijelentkezik?' },
      { dialogButton: 'Mégse' },
    ],
  },
  { route: 'sign-in', isForGuest: true, text: 'Google' },
];
