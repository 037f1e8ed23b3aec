import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

// Unlike `require`, this also bundles in a fresh clone, where map:build has not run.
const archiveContext = require.context('../../district-map', false, /map\.zip$/);

async function readAsset(assetModule) {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri).bytes();
}

/** Reads the bundled map archive and the fonts that the map is drawn with. */
export const createMapTiles = () => ({
  readAsset,
  async readArchive() {
    const [key] = archiveContext.keys();
    if (!key) throw new Error('This build has no district-map/map.zip: run npm run map:build');
    return readAsset(archiveContext(key));
  },
});
