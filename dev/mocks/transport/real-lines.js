import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { toCoordinates } from '@kapualj/domain/geo';
import { parse } from 'csv-parse/sync';

const TYPES_BY_GTFS_ROUTE_TYPE = { 0: 'TRAM', 1: 'SUBWAY', 3: 'BUS', 11: 'TROLLEYBUS' };

// The GTFS extract links no stop to a route, so these sequences only approximate the real ones.
const STOP_NAMES_BY_ROUTE = {
  M2: 'Astoria; Blaha Lujza tér; Keleti pályaudvar; Puskás Ferenc Stadion M',
  M3: 'Kálvin tér M; Corvin-negyed M; Semmelweis Klinikák; Nagyvárad tér; Népliget M',
  M4: 'Kálvin tér M; Rákóczi tér; II. János Pál pápa tér; Keleti pályaudvar',
  1: 'Puskás Ferenc Stadion M; Hős utca; Hidegkuti Nándor Stadion; Vajda Péter utca; Népliget M',
  4: 'Blaha Lujza tér M; Rákóczi tér M; Harminckettesek tere; Corvin-negyed M',
  6: 'Blaha Lujza tér M; Rákóczi tér M; Harminckettesek tere; Corvin-negyed M',
  7: 'Astoria M; Uránia; Blaha Lujza tér M; Huszár utca; Keleti pályaudvar M',
  9: 'Kálvin tér M; Szentkirályi utca; Harminckettesek tere; Horváth Mihály tér; Kálvária tér; Orczy tér; Kőbányai út 21.; Kőbányai út 31.',
  24: 'Keleti pályaudvar M; Dologház utca; Magdolna utca; Orczy tér; Golgota tér; Elnök utca; Nagyvárad tér M',
  37: 'Blaha Lujza tér M (Népszínház utca); II. János Pál pápa tér M; Teleki László tér; Magdolna utca; Salgótarjáni utca, temető; Hidegkuti Nándor Stadion',
  99: 'Blaha Lujza tér M (Népszínház utca); Mátyás tér; Kálvária tér; Golgota tér; Bláthy Ottó utca; Vajda Péter utca',
};

/** Lines through district VIII's real stops, in the shape that `createSampleLines` returns. */
export async function loadRealLines(realDataDirectory) {
  const readCsv = async (fileName) =>
    parse(await readFile(path.join(realDataDirectory, fileName)), { columns: true, bom: true });
  const stopRows = await readCsv('district-8/stops.txt');
  const routeRows = await readCsv('gtfs/routes.txt');

  function findStop(name) {
    const row = stopRows.find((stop) => stop.stop_name === name && !stop.location_type);
    return { id: `BKK_${row.stop_id}`, name, lat: Number(row.stop_lat), lon: Number(row.stop_lon) };
  }

  return Object.entries(STOP_NAMES_BY_ROUTE).map(([shortName, stopNames]) => {
    const row = routeRows.find((route) => route.route_short_name === shortName);
    const stops = stopNames.split('; ').map(findStop);
    const route = {
      shortName,
      type: TYPES_BY_GTFS_ROUTE_TYPE[row.route_type],
      color: row.route_color,
      textColor: row.route_text_color,
    };
    return { route, stops, shape: stops.map(toCoordinates) };
  });
}
