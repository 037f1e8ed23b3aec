import { resolveLocalDateTime } from '@kapualj/domain/budapest-time';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { describeOpeningStatus } from '../../utils/opening-status';
import { openApp, pressButton, setUpBackend, testHost } from '../support/app';

const { createHours, createTestPlace } = testHost;
// 2027-01-16 is a Saturday.
const getInstant = (budapestTime) => resolveLocalDateTime(budapestTime)[0];

const mockNow = getInstant('2027-01-16T01:00');
jest.mock('../../hooks/useNow', () => ({ useNow: () => mockNow }));

describe('Place detail', () => {
  const backend = setUpBackend({ isSeeded: false });

  it('acceptance check 11: shows "open now" at 01:00, and hands off a route and a call', async () => {
    const { id, lat, lon } = await createTestPlace(backend, {
      name: 'Rév & Híd (terasz)',
      phone: '+36 (1) 555-0101',
      hours: createHours('10:00', '02:00', [5]),
    });
    await openApp(backend, `/places/${id}`);
    expect(await screen.findByText('Nyitva 02:00-ig')).toBeOnTheScreen();

    await pressButton('Útvonal');
    const routeLink = Platform.select({
      ios: `https://maps.apple.com/?daddr=${lat},${lon}`,
      android: `geo:${lat},${lon}?q=${lat},${lon}(R%C3%A9v%20%26%20H%C3%ADd%20terasz)`,
    });
    await waitFor(() => expect(Linking.openURL).toHaveBeenLastCalledWith(routeLink));
    await pressButton(/Hívás/);
    await waitFor(() => expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+3615550101'));
  });
});

describe('describeOpeningStatus', () => {
  it.each([
    ['Nyitva 17:00-ig', createHours('09:00', '17:00'), '2027-01-16T15:00'],
    ['Zárva, holnap 09:00-kor nyit', createHours('09:00', '17:00'), '2027-01-16T17:00'],
    ['Zárva, 18:00-kor nyit', createHours('18:00', '03:00', [6]), '2027-01-16T01:00'],
    ['Nyitva 03:00-ig', createHours('18:00', '03:00', [6]), '2027-01-17T01:00'],
    ['Zárva, szombaton 18:00-kor nyit', createHours('18:00', '03:00', [6]), '2027-01-17T03:00'],
    ['Nyitva 24:00-ig', createHours('18:00', '00:00'), '2027-01-16T19:00'],
    ['Nyitva, vasárnap 24:00-kor zár', createHours('00:00', '00:00', [6, 0]), '2027-01-16T19:00'],
    ['Nyitva éjjel-nappal', createHours('00:00', '00:00'), '2027-01-16T19:00'],
    ['Ismeretlen nyitvatartás', [], '2027-01-16T19:00'],
  ])('returns "%s"', (expected, hours, budapestTime) => {
    expect(describeOpeningStatus(hours, getInstant(budapestTime)).label).toBe(expected);
  });
});
