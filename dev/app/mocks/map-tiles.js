import { Asset } from 'expo-asset';
import { FONT_ASSETS } from '../../../components/ui/fonts';
import sampleArchive from '../../sample-map/map.zip';

const getAssetUrl = (assetModule) => Asset.fromModule(assetModule).uri;

/** The sample district's map, or the archive at `mapArchiveUrl`. */
export function createMockMapTiles({ mapArchiveUrl = process.env.EXPO_PUBLIC_MAP_ARCHIVE_URL }) {
  const archiveUrl = mapArchiveUrl || getAssetUrl(sampleArchive);
  const downloads = new Map();

  async function downloadFile(url) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  }

  function readFile(url) {
    if (!downloads.has(url)) {
      downloads.set(url, downloadFile(url));
      downloads.get(url).catch(() => downloads.delete(url));
    }
    return downloads.get(url);
  }

  // An installed app has these files on disk. Downloading them now keeps the map working offline.
  [archiveUrl, ...Object.values(FONT_ASSETS).map(getAssetUrl)].forEach(readFile);

  return {
    readAsset: (assetModule) => readFile(getAssetUrl(assetModule)),
    readArchive: () => readFile(archiveUrl),
  };
}
