// Dunaliget's layout, in metres east and north of Révész tér. `warpPoint` bends all of it.

export const TOWN_CENTER = [19.06, 47.53];
export const PLAN_RADIUS = 5200;

const parsePoints = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));
const parseNames = (text) =>
  text.split(', ').map((name) => (name.includes(' ') ? name : `${name} utca`));

export const createRectangle = ([west, south, east, north]) =>
  parsePoints(
    `${west},${south} ${east},${south} ${east},${north} ${west},${north} ${west},${south}`,
  );

export const BORDER = parsePoints(
  '-1110,-1180 -300,-1300 420,-1330 1010,-1400 1090,-820 1230,-40 1330,620 1050,1090 300,1240 -450,1380 -1110,1400 -1110,-1180',
);
export const RIVER_BOX = [-1120, -PLAN_RADIUS, -790, PLAN_RADIUS];
export const ISLAND = parsePoints(
  '-950,330 -905,450 -885,650 -895,880 -945,1080 -995,900 -1015,680 -1000,460 -950,330',
);
export const POND = parsePoints(
  '-480,930 -400,885 -320,905 -275,965 -300,1030 -365,1020 -420,1050 -485,1010 -480,930',
);
export const RAILWAY = parsePoints('1500,-5200 1010,-1400 960,-700 960,500 1050,1090 1900,5200');
export const RING_ROAD = parsePoints(
  '-720,-660 -340,-720 -45,-700 220,-640 500,-430 620,-60 540,320 220,590 -45,650 -340,680 -720,620',
);
export const MAIN_STREET = parsePoints('-330,-5200 -45,-700 -45,650 420,5200');
export const BRIDGE_STREET = parsePoints('-5200,-700 -1180,-60 960,-60 5200,620');
export const shiftLine = (line, offset) => line.map(([x, y]) => [x + offset, y]);

export const MAIN_ROADS = [
  { name: 'Fő utca', detail: 'secondary', line: MAIN_STREET },
  { name: 'Híd utca', detail: 'primary', line: BRIDGE_STREET },
  { name: 'Liget körút', detail: 'secondary', line: RING_ROAD },
  { name: 'Duna sor', detail: 'tertiary', line: parsePoints('-720,-5200 -720,5200') },
  { name: 'Vasút utca', detail: 'tertiary', line: shiftLine(RAILWAY, -80) },
  { name: 'Raktár utca', detail: 'residential', line: shiftLine(RAILWAY, 70) },
  { name: 'Szőlőhegyi rakpart', detail: 'tertiary', line: parsePoints('-1180,-5200 -1180,5200') },
  { name: 'Kikötő utca', detail: 'tertiary', line: parsePoints('-190,60 -480,320 -720,460') },
  { name: 'Gyár utca', detail: 'tertiary', line: parsePoints('220,-190 500,-430 900,-980') },
];

export const SQUARES = [
  { name: 'Révész tér', box: [-45, -60, 85, 60] },
  { name: 'Piac tér', box: [-480, -320, -340, -190], hasHall: true },
  { name: 'Városháza tér', box: [85, 190, 220, 320], hasHall: true },
  { name: 'Állomás tér', box: [760, -60, 880, 70] },
];

export const GROUNDS = [
  { kind: 'park', name: 'Ligeti park', box: [-720, 760, -120, 1200] },
  { kind: 'park', name: 'Platán kert', box: [85, -560, 350, -320] },
  { kind: 'park', name: 'Molnár kert', box: [-340, 320, -190, 460] },
  { kind: 'cemetery', name: 'Ligeti temető', box: [440, 660, 800, 960] },
  { kind: 'pitch', box: [-560, -1040, -330, -880] },
  { kind: 'forest', box: [-4200, 700, -1900, 3300] },
  { kind: 'forest', box: [2100, -2900, 3600, -1300] },
];

/**
 * Street grids. `columns` and `rows` are either explicit offsets or a mean spacing. Names go to the
 * columns, then the rows, that enter the district.
 */
export const QUARTERS = {
  oldTown: {
    label: { name: 'Óváros', point: [-260, 130] },
    angle: 0,
    columns: [-600, -480, -340, -190, 85, 220, 350, 480],
    rows: [-560, -440, -320, -190, 60, 190, 320, 460],
    names: parseNames(
      'Halász, Hajós, Malom, Posta, Templom, Kertész, Akácfa, Bodza, Sport, Nyárfa, Rózsa, Iskola, Hársfa, Kádár, Gesztenye sor, Kötélverő',
    ),
  },
  northWest: {
    label: { name: 'Ligetalja', point: [-380, 1290] },
    angle: 0,
    columns: 150,
    rows: 105,
    names: parseNames(
      'Fűzfa, Sirály, Evező, Nádas, Kócsag, Csónak, Hullám, Gém, Sás, Vidra, Kagyló',
    ),
  },
  northEast: {
    label: { name: 'Tisztviselőtelep', point: [330, 1060] },
    angle: -32,
    columns: 105,
    rows: 165,
    names: parseNames(
      'Orgona, Jázmin, Levendula, Tulipán, Viola, Szegfű, Mályva, Pipacs, Boróka, Kankalin, Nefelejcs, Ibolya, Zsálya, Kamilla, Dália, Írisz',
    ),
  },
  southWest: {
    label: { name: 'Révtelep', point: [-400, -1150] },
    angle: -5,
    columns: 125,
    rows: 150,
    names: parseNames('Horgony, Vitorla, Komp, Uszály, Kormányos, Matróz, Dereglye, Tutaj, Bója'),
  },
  southEast: {
    label: { name: 'Malomdűlő', point: [480, -980] },
    angle: 36,
    columns: 115,
    rows: 175,
    names: parseNames(
      'Búza, Kalász, Rozs, Garat, Kovács, Bognár, Ács, Takács, Tímár, Fazekas, Pék, Szita, Kéve, Sarló',
    ),
  },
  east: {
    label: { name: 'Újtelep', point: [1220, 260] },
    angle: 9,
    columns: 135,
    rows: 190,
    names: parseNames(
      'Mozdony, Váltó, Szemafor, Pacsirta, Rigó, Cinke, Fecske, Gólya, Pinty, Csalogány, Harkály, Daru, Sólyom, Fürj, Bagoly, Galamb',
    ),
  },
  westBank: {
    label: { name: 'Szőlőhegy', point: [-1650, -400] },
    angle: 14,
    columns: 160,
    rows: 210,
    names: [],
  },
};
