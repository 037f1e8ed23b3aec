/** `closure` gives the street and the first and last day of the closure, counted from today. */
export const ROAD_CLOSURES = [
  {
    title: 'Vízvezetéket cserélnek, lezárták a Hársfa utcát',
    daysAgo: 0,
    topics: ['kozlekedes'],
    cover: ['warning', 'orange'],
    closure: { streetName: 'Hársfa utca', firstDay: -1, lastDay: 12 },
    body: `<p>A hatvanéves vízvezeték cseréje miatt két hétig nem lehet áthajtani a <strong>Hársfa utca</strong> középső szakaszán. A lezárt részt a térképen is megtalálja.</p>
      <h2>Amire számíthat</h2>
      <ul><li>A járdák és a kapubejárók végig használhatók.</li><li>A mentőket és a kukásautót átengedik.</li><li>A vizet házanként legfeljebb négy órára zárják el, erről előző nap értesítést kap.</li></ul>
      <p>A munka végén az utca teljes szélességében új aszfaltot kap. Köszönjük türelmét!</p>`,
  },
  {
    title: 'Darut állítanak a Malom utcában',
    daysAgo: 5,
    topics: ['kozlekedes'],
    cover: ['construct', 'amber'],
    closure: { streetName: 'Malom utca', firstDay: 5, lastDay: 7 },
    body: `<p>A színház új tetőszerkezetét daruval emelik a helyére, ezért a Malom utca egy szakaszát két napra lezárják.</p>
      <p>Kérjük, a lezárás előtti estétől ne parkoljon a táblával jelölt helyeken. Gyalog a túloldali járdán lehet elhaladni, az előadásokat megtartják.</p>`,
  },
  {
    title: 'Futóverseny miatt zárják le a Duna sort',
    daysAgo: 13,
    topics: ['kozlekedes', 'sport'],
    cover: ['walk', 'orange'],
    body: `<p>A Liget-futás napján 8 és 13 óra között autóval nem lehet ráhajtani a Duna sorra. A gyalogosokat a rendezők a kijelölt pontokon engedik át.</p>
      <p>A buszok ezalatt a Fő utcán járnak, és az ottani megállókban állnak meg.</p>`,
  },
  {
    title: 'Éjszakai sínjavítás a Liget körúton',
    daysAgo: 27,
    topics: ['kozlekedes'],
    cover: ['train', 'slate'],
    body: `<p>Három éjszakán át 23 és 4 óra között csiszolják a villamossíneket, ezalatt a körút belső sávját lezárják. A munka zajjal jár, utána viszont érezhetően halkabbak lesznek a villamosok.</p>`,
  },
];
