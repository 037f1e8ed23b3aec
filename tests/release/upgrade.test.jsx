import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { network, openApp, setConnectionType, setUpBackend } from '../support/app';
import { VERSIONS_DIRECTORY, restoreDeviceSnapshot } from './device-snapshot';

const backend = setUpBackend({ isSeeded: false });

it.each(readdirSync(VERSIONS_DIRECTORY))(
  'opens the data of version %s offline, and sends its queued report',
  async (version) => {
    const { expected, ...snapshot } = JSON.parse(
      readFileSync(path.join(VERSIONS_DIRECTORY, version, 'device.json')),
    );
    await restoreDeviceSnapshot(snapshot);
    await setConnectionType('none');

    await openApp(backend, `/tickets/${expected.ticket.id}`);
    await waitFor(() =>
      expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(expected.ticket.qrPayload),
    );
    await openApp(backend, '/settings/appearance');
    await screen.findByRole('radio', { name: /^Sötét/, checked: true });
    await openApp(backend, `/surveys/${expected.surveyId}`);
    await screen.findByRole('radio', { name: 'Kert', checked: true });
    await openApp(backend, '/reports');
    await screen.findByText('Bejelentés folytatása');
    await screen.findByText('Küldésre vár');

    // This server does not know the recorded session, so its token is exchanged on the way.
    const resident = await backend.signInResident();
    network.setState({
      connectionType: 'wifi',
      interceptRequest({ headers }, sendRequest) {
        if (headers.authorization === `Bearer ${expected.accessToken}`)
          Object.assign(headers, resident.headers);
        return sendRequest();
      },
    });
    await waitFor(async () =>
      expect((await resident.get('/reports')).body.items).toMatchObject([
        { description: expected.description, photos: [expect.any(String)] },
      ]),
    );
  },
);
