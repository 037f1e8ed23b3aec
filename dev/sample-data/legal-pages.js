/** Sample wording. A district replaces it with its own on the back office's settings page. */
export const createSampleLegalPages = (districtName, { address, email }) => ({
  privacy: `<h2>Ki kezeli az adatait?</h2>
    <p>Az adatkezelő ${districtName} Önkormányzata (${address}). Kérdéseit az <a href="mailto:${email}">${email}</a> címre küldheti.</p>
    <h2>Milyen adatokat kezelünk?</h2>
    <ul><li>Bejelentkezés után a nevét, e-mail-címét és beállításait.</li><li>Jegyvásárláskor a rendelés adatait. A kártyaadatokat csak a fizetési szolgáltató látja.</li><li>Bejelentéskor a leírást, a fényképeket és a hiba helyét.</li><li>A kérdőívekre adott válaszait. Munkatársaink nem látják, ki mit válaszolt.</li></ul>
    <p>A híreket, a programokat és a térképet bejelentkezés nélkül is használhatja. Tartózkodási helyét nem tároljuk.</p>
    <h2>Az Ön jogai</h2>
    <p>Adatait a profiljában bármikor letöltheti, fiókját ugyanott törölheti. Panasszal a Nemzeti Adatvédelmi és Információszabadság Hatósághoz fordulhat.</p>`,
  terms: `<h2>Vásárlás</h2>
    <p>A jegyeket ${districtName} Önkormányzata értékesíti. Egy rendelésben legfeljebb 10 jegy vásárolható. A kiválasztott jegyeket 15 percig tartjuk fenn. Az árak az áfát tartalmazzák.</p>
    <h2>Belépés</h2>
    <p>A jegy az alkalmazásban megjelenő QR-kód, amely egyszeri belépésre jogosít. A kedvezményre való jogosultságot a helyszínen igazolni kell.</p>
    <h2>Visszatérítés</h2>
    <p>Ha a rendezvény elmarad, a teljes vételárat külön kérés nélkül visszautaljuk a fizetéshez használt kártyára. Meghatározott napra szóló jegy vásárlásától egyébként nem lehet elállni.</p>`,
  accessibility: `<p>${districtName} Önkormányzata arra törekszik, hogy alkalmazását mindenki használni tudja.</p>
    <ul><li>A vezérlőknek képernyőolvasóval felolvasható nevük van.</li><li>A szöveg mérete és a mozgás csökkentése a telefon beállítását követi.</li><li>A térkép helyei listaként is elérhetők, a bejelentés helye kereséssel is megadható.</li></ul>
    <h2>Visszajelzés</h2>
    <p>Ha akadályba ütközik, írjon az <a href="mailto:${email}">${email}</a> címre. 30 napon belül válaszolunk.</p>`,
});
