import Ionicons from '@expo/vector-icons/Ionicons';
import { DISTRICT_FILE_NAME } from '@kapualj/domain/map-format';
import { MAP_PALETTES } from '@kapualj/domain/map-style';
import { Skia } from '@shopify/react-native-skia';
import { loadOnce } from '../../../services/map/load-once';
import { loadMapArchive } from '../../../services/map/map-archive';
import { FONT_ASSETS, FONT_FAMILIES } from '../../ui/fonts';
import { createMarkerPictureCache } from './marker-pictures';
import { createTilePainter } from './tile-painter';
import { createTileFinder } from './vector-tiles';

async function loadTypeface(mapTiles, fontFamily) {
  const bytes = await mapTiles.readAsset(FONT_ASSETS[fontFamily]);
  // The native `fromBytes` reads the whole underlying buffer, so it gets an exact copy.
  return Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(new Uint8Array(bytes)));
}

/** What all open maps share: the district, decoded tiles, fonts, paints and marker pictures. */
export const loadMapResources = loadOnce(async (mapTiles) => {
  const fontFamilies = [FONT_FAMILIES.medium, FONT_FAMILIES.bold, Ionicons.getFontFamily()];
  const [archive, typeface, bold, icon] = await Promise.all([
    loadMapArchive(mapTiles),
    ...fontFamilies.map((fontFamily) => loadTypeface(mapTiles, fontFamily)),
  ]);
  const findTile = createTileFinder(archive);
  const painterEntries = Object.entries(MAP_PALETTES).map(([scheme, palette]) => [
    scheme,
    createTilePainter({ findTile, palette, typeface }),
  ]);
  return {
    district: archive.readJson(DISTRICT_FILE_NAME),
    paintersByScheme: Object.fromEntries(painterEntries),
    getMarkerPicture: createMarkerPictureCache({ bold, icon }),
  };
});
