const createType = (name, priceHuf, capacity, soldCount = 0) => ({
  name,
  priceHuf,
  capacity,
  soldCount,
});

/** `schedule` is `[days from today, Budapest start time, hours]`; `cover` is `[icon, palette]`. */
export const SAMPLE_EVENTS = [
  {
    title: 'Ligeti dzsesszest',
    category: 'Koncert',
    venueName: 'Ligeti Művelődési Ház',
    schedule: [2, '19:00', 2.5],
    cover: ['musical-notes', 'purple'],
    description:
      'A zeneiskola tanárai és vendégeik örökzöldeket játszanak a nagyteremben.\n\nKapunyitás fél órával a kezdés előtt. A ruhatár díjtalan, a terem akadálymentes.',
    ticketTypes: [createType('Felnőtt', 3500, 120, 46), createType('Diák', 2500, 20, 19)],
  },
  {
    title: 'Termelői vásár és családi nap',
    category: 'Családi program',
    venueName: 'Piac téri Vásárcsarnok',
    schedule: [3, '09:00', 5],
    cover: ['basket', 'amber'],
    description:
      'Harminc környékbeli termelő hoz sajtot, mézet, kovászos kenyeret és zöldséget. A galérián kézműves-foglalkozás és népi játszóház várja a gyerekeket.',
  },
  {
    title: 'Filmklub: magyar klasszikusok',
    category: 'Film',
    venueName: 'Híd Mozi',
    schedule: [4, '18:30', 2.5],
    cover: ['film', 'cyan'],
    description:
      'Felújított kópiáról vetítjük a közönségszavazás győztesét. A film után beszélgetésre és egy csésze teára marasztaljuk a nézőket.',
    ticketTypes: [createType('Teljes árú', 1800, 90, 17), createType('Nyugdíjas', 1200, 40, 9)],
    capacity: 100,
  },
  {
    title: 'A révész lánya – bemutató',
    category: 'Színház',
    venueName: 'Malom Színház',
    schedule: [5, '19:00', 2],
    cover: ['sparkles', 'pink'],
    description:
      'Zenés vígjáték két részben arról a nyárról, amikor megépült a híd. A stúdióelőadást a társulat kerületi családok visszaemlékezéseiből írta.',
    ticketTypes: [createType('Stúdiójegy', 4200, 40, 40)],
  },
  {
    title: 'Mesedélelőtt a könyvtárban',
    category: 'Családi program',
    venueName: 'Dunaligeti Könyvtár',
    schedule: [6, '10:00', 1.5],
    cover: ['book', 'green'],
    description:
      'Papírszínház és közös rajzolás 3–7 éveseknek. A részvétel ingyenes, de a gyermekolvasó kicsi, ezért kérjük, a kísérőknek is foglaljon jegyet.',
    ticketTypes: [createType('Regisztrációs jegy', 0, 40, 12)],
  },
  {
    title: 'Kapualjak – fotókiállítás',
    category: 'Kiállítás',
    venueName: 'Révház Helytörténeti Múzeum',
    schedule: [7, '10:00', 8],
    extraDayCount: 21,
    cover: ['images', 'slate'],
    description:
      'Hatvan fénykép a kerület bérházainak kapuiról, udvarairól és lakóiról. A képek felét családi albumokból kaptuk kölcsön. A kiállítás a múzeum nyitvatartási idejében látogatható.',
  },
  {
    title: 'Lakossági fórum a Révész tér megújításáról',
    category: 'Közösség',
    venueName: 'Dunaligeti Városháza',
    schedule: [8, '17:30', 2],
    cover: ['chatbubbles', 'blue'],
    description:
      'A tervezők bemutatják a három változatot, majd válaszolnak a kérdésekre. A helyszínen jelnyelvi tolmácsot és gyermekfelügyeletet biztosítunk.',
  },
  {
    title: 'Orgonaest gyertyafénynél',
    category: 'Koncert',
    venueName: 'Szent Miklós-templom',
    schedule: [10, '19:30', 1.5],
    cover: ['musical-note', 'orange'],
    description:
      'Bach, Liszt és Kodály művei a felújított orgonán. A támogatói jegyek bevételét a toronyóra javítására fordítjuk.',
    ticketTypes: [createType('Belépő', 2000, 180, 21), createType('Támogatói jegy', 6000, 30, 4)],
  },
  {
    title: 'Ligeti futónap',
    category: 'Sport',
    venueName: 'Ligeti park',
    schedule: [12, '09:30', 3.5],
    cover: ['walk', 'green'],
    description:
      'Közös bemelegítés után két távon rajtol a mezőny. A nevezési díj rajtszámot, frissítést és befutóérmet tartalmaz. A rövid táv babakocsival is teljesíthető.',
    ticketTypes: [
      createType('5 km', 2500, 300, 24),
      createType('Családi táv, 2 km', 1000, 200, 15),
    ],
    capacity: 400,
  },
  {
    title: 'Helytörténeti séta a Duna-parton',
    category: 'Közösség',
    venueName: 'Duna-parti sétány',
    schedule: [14, '14:00', 2],
    cover: ['boat', 'cyan'],
    description:
      'Hol kötött ki a komp, és hová tűntek a hajómalmok? Háromkilométeres, kényelmes séta a múzeum munkatársával. Esőben is elindulunk.',
    ticketTypes: [createType('Sétajegy', 1500, 25, 11)],
  },
  {
    title: 'Okostelefon-tanfolyam időseknek',
    category: 'Közösség',
    venueName: 'Dunaligeti Könyvtár',
    schedule: [16, '10:00', 2],
    cover: ['phone-portrait', 'blue'],
    description:
      'Videóhívás, fényképküldés és biztonságos ügyintézés lépésről lépésre, középiskolás önkéntesek segítségével. Hozza el a saját telefonját és a töltőjét!',
    ticketTypes: [createType('Regisztrációs jegy', 0, 16, 5)],
  },
  {
    title: 'Táncház élő zenével',
    category: 'Családi program',
    venueName: 'Ligeti Művelődési Ház',
    schedule: [19, '17:00', 4],
    cover: ['people', 'amber'],
    description:
      'Az első óra a gyerekeké, utána moldvai és mezőségi táncokat tanítunk. Sem párra, sem előképzettségre nincs szükség, csak váltócipőre.',
    ticketTypes: [createType('Felnőtt', 1800, 100, 7), createType('Gyermek', 600, 60, 5)],
  },
  {
    title: 'Kerületi kvízest',
    category: 'Közösség',
    venueName: 'Kisrév Kávézó',
    schedule: [23, '19:00', 2.5],
    cover: ['bulb', 'purple'],
    description:
      'Hat forduló, köztük egy csak a kerületről. Legfeljebb ötfős csapatokat várunk; aki egyedül érkezik, annak a helyszínen keresünk társakat.',
    ticketTypes: [createType('Játékosjegy', 900, 45, 6)],
  },
  {
    title: 'Nyílt nap a sportközpontban',
    category: 'Sport',
    venueName: 'Ligeti Sportközpont',
    schedule: [27, '10:00', 6],
    cover: ['basketball', 'orange'],
    description:
      'Tizenkét egyesület tart ingyenes próbaedzést a kosárlabdától a vívásig. Az előtérben vérnyomásmérés és tartásvizsgálat várja a látogatókat.',
  },
];
