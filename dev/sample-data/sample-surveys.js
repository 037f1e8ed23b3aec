import { addCalendarDays, getDayStart, toCalendarDate } from '@kapualj/domain/budapest-time';

// `weights` and `texts` shape the sample responses. `days` are the opening and closing day from today.
const SURVEYS = [
  {
    title: 'Milyen legyen az új Révész tér?',
    description: 'A tér jövőre megújul. A terveket az Önök válaszai alapján rendeljük meg.',
    days: [-9, 20],
    responseCount: 184,
    questions: [
      {
        kind: 'single',
        text: 'Mi épüljön meg először?',
        required: true,
        options: ['Árnyékos játszótér', 'Közösségi kert', 'Szabadtéri edzőpark'],
        weights: [9, 5, 3],
      },
      { kind: 'scale', text: 'Mennyire elégedett a mai térrel?', weights: [4, 7, 5, 2, 1] },
      {
        kind: 'text',
        text: 'Egyéb javaslata',
        texts: [
          'Jó lenne egy ivókút és néhány háttámlás pad.',
          'A régi platánokat semmiképp ne vágják ki!',
          'Este nagyon sötét a tér Duna felőli oldala.',
          'Legyen kerékpártároló a kávézó mellett.',
        ],
      },
    ],
  },
  {
    title: 'Hogyan közlekedik a kerületben?',
    description: 'Készül a kerület közlekedési terve. A kitöltés nagyjából két percig tart.',
    days: [-3, 12],
    responseCount: 67,
    questions: [
      {
        kind: 'multi',
        text: 'Mivel jár egy átlagos héten?',
        required: true,
        options: ['Gyalog', 'Kerékpárral', 'Busszal vagy villamossal', 'Autóval'],
        weights: [6, 3, 7, 3],
      },
      {
        kind: 'single',
        text: 'Hol lenne a legnagyobb szükség új zebrára?',
        required: true,
        options: ['Az iskolánál', 'A vásárcsarnoknál', 'A szakrendelőnél', 'Máshol'],
        weights: [7, 3, 2, 1],
      },
      { kind: 'scale', text: 'Mennyire biztonságos kerékpározni?', weights: [2, 3, 4, 1, 1] },
      {
        kind: 'text',
        text: 'Melyik kereszteződést tartja veszélyesnek?',
        texts: ['A híd lehajtójánál nem látni a gyalogosokat.', 'A piac sarkát szombatonként.'],
      },
    ],
  },
  {
    title: 'Mire költsük a közösségi költségvetést?',
    description: 'Negyvenmillió forint sorsáról a kerület lakói döntöttek.',
    days: [-60, -25],
    responseCount: 612,
    resultsPublished: true,
    decision:
      'A képviselő-testület a legtöbb szavazatot kapott fásítást támogatta: negyven új fát ültetünk. A fennmaradó összegből három ivókút is készül.',
    questions: [
      {
        kind: 'single',
        text: 'Melyik ötlet valósuljon meg?',
        required: true,
        options: ['Negyven új fa', 'Ivókutak a parkokban', 'Kutyafuttató', 'Kertmozi'],
        weights: [11, 6, 4, 2],
      },
      {
        kind: 'multi',
        text: 'Mely témákban vár ötleteket jövőre?',
        options: ['Zöldfelületek', 'Közlekedés', 'Sport', 'Kultúra', 'Idősek segítése'],
        weights: [6, 4, 2, 2, 3],
      },
      { kind: 'scale', text: 'Mennyire volt egyszerű a szavazás?', weights: [1, 1, 3, 6, 8] },
    ],
  },
  {
    title: 'Mikor legyen nyitva a könyvtár?',
    days: [-24, -2],
    responseCount: 93,
    questions: [
      {
        kind: 'single',
        text: 'Mikor menne legszívesebben könyvtárba?',
        required: true,
        options: ['Hétköznap délelőtt', 'Hétköznap este', 'Hétvégén'],
        weights: [2, 5, 4],
      },
    ],
  },
];

/** The inputs of the sample surveys around `now`, each with its `responseCount`. */
export function createSampleSurveys(now) {
  const getInstant = (day) => getDayStart(addCalendarDays(toCalendarDate(now), day)).toISOString();
  return SURVEYS.map(({ days, ...survey }) => ({
    ...survey,
    opensAt: getInstant(days[0]),
    closesAt: getInstant(days[1]),
  }));
}
