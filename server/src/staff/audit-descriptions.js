const describeResource = (path, noun) => ({
  [`POST /staff/${path}`]: `${noun} létrehozása`,
  [`PUT /staff/${path}/:id`]: `${noun} módosítása`,
  [`DELETE /staff/${path}/:id`]: `${noun} törlése`,
});

/** What the audit log calls each write, by route. A test requires one for every staff write. */
export const AUDIT_DESCRIPTIONS = {
  'staff:create': 'Adminisztrátori link kiadása parancssorból',
  'POST /auth/staff/sign-in': 'Belépés',
  'POST /auth/staff/setup': 'Jelszó és hitelesítő beállítása',
  'DELETE /staff/session': 'Kijelentkezés',
  ...describeResource('accounts', 'Munkatársi fiók'),
  'POST /staff/accounts/:id/reset': 'Új beállító link kiadása',
  'PUT /staff/settings': 'Beállítások módosítása',
  'POST /staff/images': 'Kép feltöltése',
  ...describeResource('news', 'Hír'),
  ...describeResource('topics', 'Téma'),
  ...describeResource('events', 'Esemény'),
  'POST /staff/events/:id/duplicate': 'Esemény másolása',
  'POST /staff/events/:id/cancel': 'Esemény lemondása',
  'POST /staff/orders/:id/refund': 'Rendelés visszatérítése',
  'POST /staff/refunds/:id/retry': 'Visszatérítés újraindítása',
  'POST /staff/check-ins': 'Jegy beléptetése',
  'POST /staff/check-ins/offline': 'Kapcsolat nélküli beléptetések feltöltése',
  'DELETE /staff/check-ins/:id': 'Beléptetés visszavonása',
  ...describeResource('places', 'Hely'),
  'POST /staff/places/import': 'Helyek importálása',
  ...describeResource('surveys', 'Kérdőív'),
  'POST /staff/reports/:id/status': 'Bejelentés állapotának módosítása',
};
