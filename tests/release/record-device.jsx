// Records a phone's data as this version saves it, for every later version to be tested against:
// npx jest --selectProjects ios --testMatch '**/record-device.jsx'
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { openApp, pressButton, setConnectionType, setUpBackend, testHost } from '../support/app';
import { createSampleMapTiles } from '../support/map';
import { VERSIONS_DIRECTORY, readDeviceSnapshot } from './device-snapshot';

const backend = setUpBackend({ isSeeded: false });

it('records a ticket, settings, a survey draft, a queued report and a report draft', async () => {
  const resident = await backend.signInResident('minta-anna');
  const { tickets } = await testHost.buyTickets(resident, await testHost.createTestEvent(backend));
  const survey = await testHost.createTestSurvey(backend, {
    opensAt: '2020-01-01T00:00:00Z',
    closesAt: '2099-01-01T00:00:00Z',
  });
  const description = 'Kátyú a zebra előtt';

  await openApp(backend, '/tickets', { resident });
  await screen.findByText('Érvényes');
  await openApp(backend, '/settings/appearance');
  await pressButton(/^Sötét/, 'radio');
  await openApp(backend, `/surveys/${survey.id}`);
  await pressButton('Kert', 'radio');

  await openApp(backend, '/reports', { services: { mapTiles: createSampleMapTiles() } });
  for (const name of ['Új bejelentés', /^Út, járda/]) await pressButton(name);
  await setConnectionType('none');
  for (const name of ['Fénykép készítése', 'Tovább']) await pressButton(name);
  fireEvent.changeText(await screen.findByLabelText('Utca vagy hely keresése'), 'harsfa 12');
  for (const name of ['Hársfa utca 12.', 'Tovább']) await pressButton(name);
  fireEvent.changeText(await screen.findByLabelText('A hiba leírása'), description);
  for (const name of ['Beküldés', 'Most nem', 'Új bejelentés', /^Hulladék/])
    await pressButton(name);
  await openApp(backend, '/reports');
  await screen.findByText('Bejelentés folytatása');

  const expected = {
    ticket: tickets[0],
    surveyId: survey.id,
    description,
    accessToken: resident.accessToken,
  };
  const outputDirectory = path.join(VERSIONS_DIRECTORY, version);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'device.json'),
    `${JSON.stringify({ expected, ...(await readDeviceSnapshot()) }, null, 2)}\n`,
  );
});
