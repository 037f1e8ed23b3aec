import { readFile } from 'node:fs/promises';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** A `mapTiles` service with the sample district. Jest gives all assets one id, so one font serves. */
export const createSampleMapTiles = () => ({
  readArchive: jest.fn(() => readFile('dev/sample-map/map.zip')),
  readAsset: () =>
    readFile(
      require.resolve('@expo-google-fonts/space-grotesk/500Medium/SpaceGrotesk_500Medium.ttf'),
    ),
});

/** Gives the map on the screen a size, and waits until it has rendered its tiles. */
export async function layOutMap(layout = { width: 200, height: 200 }) {
  fireEvent(await screen.findByTestId('district-map'), 'layout', { nativeEvent: { layout } });
  await waitFor(() => expect(screen.getByTestId('map-surface')).not.toBeBusy());
}
