import { formatNumber } from '@kapualj/domain/format';
import { MAX_IMPORT_ROWS } from '@kapualj/domain/limits';
import PlaceIcon from '@mui/icons-material/PlaceRounded';
import { loadLazily } from '../ui/load-lazily.js';

const PlaceList = loadLazily(() => import('./PlaceList.jsx'), 'PlaceList');
const PlaceForm = loadLazily(() => import('./PlaceForm.jsx'), 'PlaceForm');
const ImportPage = loadLazily(() => import('./import/ImportPage.jsx'), 'ImportPage');

export const placesFeature = {
  roles: ['editor'],
  menuItems: [{ label: 'Helyek', path: '/places', icon: PlaceIcon }],
  resources: [{ name: 'places', list: PlaceList, create: PlaceForm, edit: PlaceForm }],
  routes: [{ path: '/places/import', component: ImportPage }],
  errorMessages: {
    invalid_phone: 'Egy telefonszámot írjon, például: +36 1 555 0100.',
    invalid_web: 'Webcímet írjon, például: www.pelda.hu.',
    invalid_time: 'Így írja: 9:30',
    place_in_use: 'Ez a hely egy esemény helyszíne, ezért nem törölhető.',
    invalid_encoding:
      'A fájl nem UTF-8 kódolású. A magyar Excel általában Windows-1250 kódolással ment.',
    unsupported_format:
      'Ezt a formátumot nem tudjuk beolvasni. Mentse jelszó nélküli XLSX- vagy CSV-fájlként.',
    empty_file: 'A fájlban nincs adatsor.',
    missing_columns: 'Nem ismertünk fel minden szükséges oszlopot. Jelölje meg őket lent.',
    invalid_csv: 'A CSV-fájlban egy idézőjel nincs lezárva.',
    invalid_xlsx: 'A fájl sérült, vagy nem XLSX-munkafüzet. Nyissa meg, és mentse újra XLSX-ként.',
    invalid_json: 'A JSON-fájl hibás vagy csonka. Töltse le újra.',
    not_overpass_json: 'Ez nem Overpass JSON. Az Overpass Turbóból nyers OSM-adatként exportáljon.',
    too_many_rows: `Egy fájlban legfeljebb ${formatNumber(MAX_IMPORT_ROWS)} sor lehet. Bontsa több részre.`,
    line_too_long: 'A fájl egyik sora túl hosszú. Másolja a táblázatot egy új, üres munkafüzetbe.',
    workbook_too_large: 'A munkafüzet túl nagy. Másolja a táblázatot egy új, üres munkafüzetbe.',
    file_too_complex: 'A fájl feldolgozása túl sokáig tartana. Bontsa több részre.',
  },
};
