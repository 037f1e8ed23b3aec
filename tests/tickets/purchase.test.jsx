import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getBrightnessAsync, restoreSystemBrightnessAsync } from 'expo-brightness';
import { Linking, Platform } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  network,
  openApp,
  pressButton,
  requests,
  setAppState,
  setConnectionType,
  setUpBackend,
  testHost,
  waitForPathname,
} from '../support/app';
import { mockProviderSignIn } from '../support/sign-in';
import { expireRequestTimeouts } from '../support/timers';
import { requestNavigation } from '../support/web-view';

const DECLINED_CARD_NUMBER = '4444888888883331';
const { buyTickets, createTestEvent, createTestOrder, createTicketType, submitCard } = testHost;
const backend = setUpBackend({ isSeeded: false });

const getSheetUrl = async () => (await screen.findByTestId('web-view')).props.source.uri;
const payInSheet = async (cardNumber) =>
  requestNavigation(await submitCard(await getSheetUrl(), cardNumber));
const waitForBrightness = (level) =>
  waitFor(async () => expect(await getBrightnessAsync()).toBe(level));

async function openCheckout() {
  const resident = await backend.signInResident();
  const order = await createTestOrder(resident, await createTestEvent(backend));
  await openApp(backend, `/checkout/${order.id}`, { resident });
  return order;
}

it('keeps the quantity through sign-in, retries a decline and shows the tickets offline', async () => {
  await createTestEvent(backend);
  mockProviderSignIn(backend, 'minta-anna');
  await openApp(backend, '/events');
  for (const name of [/^Próbakoncert/, 'Felnőtt: több', 'Vásárlás', 'Folytatás az Apple-lel']) {
    await pressButton(name);
  }
  await screen.findByText('2 × Felnőtt');
  await pressButton('Fizetés');
  await payInSheet(DECLINED_CARD_NUMBER);
  await screen.findByText(/^Fizetés elutasítva/);
  await pressButton('Újrapróbálom');
  await payInSheet();
  await waitFor(() => expect(screen.getAllByText('Érvényes')).toHaveLength(2));

  const resident = await backend.signInResident('minta-anna', 'apple');
  expect(resident.user.displayName).toBe('Minta Anna');
  const tickets = (await resident.get('/tickets')).body.items;
  await setConnectionType('none');
  await openApp(backend, `/tickets/${tickets[0].id}`);
  await pressButton('Következő jegy');
  await screen.findByLabelText(`A jegy QR-kódja: ${tickets[1].code}`);
  const payloads = screen.UNSAFE_getAllByType(QRCode).map(({ props }) => props.value);
  expect(payloads).toEqual([tickets[0].qrPayload, tickets[1].qrPayload]);

  for (const [appState, expectedLevel] of [
    ['active', 1],
    ['inactive', 0.4],
    ['background', 0.4],
    ['active', 1],
  ]) {
    await setAppState(appState);
    await waitForBrightness(expectedLevel);
  }
  await pressButton('Vissza');
  await waitForBrightness(0.4);
  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 0);
});

it('limits the stepper to the last seat, and releases it after 15 minutes', async () => {
  const event = await createTestEvent(backend, {
    ticketTypes: [createTicketType({ capacity: 1 })],
  });
  await openApp(backend, `/events/${event.id}`, { resident: await backend.signInResident() });
  expect(await screen.findByLabelText('Felnőtt: több')).toBeDisabled();
  await pressButton('Vásárlás');
  await screen.findByText('1 × Felnőtt');
  expect(await testHost.getRemainingCounts(backend, event)).toEqual([0]);

  await setAppState('background');
  await backend.advanceClock(15);
  await setAppState('active');
  await screen.findByText('A foglalás lejárt');
  await pressButton('Vissza az eseményhez');
  await screen.findByText('Még 1 jegy');
});

it('checks the order after each timeout, before it offers a retry', async () => {
  const event = await createTestEvent(backend);
  await openApp(backend, `/events/${event.id}`, { resident: await backend.signInResident() });
  let lostResponseCount = 0;
  let isStatusReachable = true;
  network.setState({
    async interceptRequest({ method }, sendRequest) {
      const response = await sendRequest();
      if (method === 'GET') return isStatusReachable ? response : Promise.reject(new TypeError());
      lostResponseCount += 1;
      return new Promise(() => {});
    },
  });

  await pressButton('Vásárlás');
  await waitFor(() => expect(lostResponseCount).toBe(1));
  expireRequestTimeouts();
  await pressButton('Fizetés');
  await waitFor(() => expect(lostResponseCount).toBe(2));
  isStatusReachable = false;
  expireRequestTimeouts();
  await screen.findByText('Nem tudtuk ellenőrizni a rendelés állapotát.');
  expect(screen.queryByLabelText('Újrapróbálom')).toBeNull();

  await pressButton('Ellenőrzés');
  network.setState({ interceptRequest: null });
  await pressButton('Újrapróbálom');
  await payInSheet();
  await waitForPathname('/tickets');
  expect(backend.mocks.payment.listPayments()).toMatchObject([{ chargedHuf: 3500 }]);
});

it("opens a bank's app from the sheet, and finds the payment on return", async () => {
  await openCheckout();
  await pressButton('Fizetés');
  const paymentUrl = await getSheetUrl();
  const link = Platform.select({
    ios: 'bank://confirm?id=1',
    android: 'intent://confirm?id=1#Intent;scheme=bank;package=hu.bank;end',
  });
  expect(await requestNavigation(link)).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith('bank://confirm?id=1');

  await setAppState('background');
  await backend.guest.get(await submitCard(paymentUrl));
  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  await setAppState('active');
  await screen.findByText('Érvényes');
});

it('discards a pending order after a confirmation', async () => {
  const order = await openCheckout();
  await pressButton('Rendelés elvetése');
  await pressButton('Elvetem');
  await waitForPathname('/');
  expect(requests.filter(({ method }) => method === 'DELETE')).toHaveLength(1);
  expect(await testHost.getRemainingCounts(backend, order.event)).toEqual([100]);
});

it('keeps saved tickets through an expired session, for their owner only, until sign-out', async () => {
  const resident = await backend.signInResident();
  const { tickets } = await buyTickets(resident, await createTestEvent(backend));
  const ticketText = `Felnőtt · ${tickets[0].code}`;
  await openApp(backend, '/tickets', { resident });
  await screen.findByText(ticketText);

  await backend.guest.post('/auth/logout', { refreshToken: resident.refreshToken });
  await openApp(backend, '/tickets');
  await screen.findByText(/^A bejelentkezése lejárt/);
  await screen.findByText(ticketText);

  async function expectNoSavedTickets(user) {
    await openApp(backend, '/tickets', { resident: user });
    await screen.findByText('Nem sikerült betölteni');
    expect(screen.queryByText(ticketText)).toBeNull();
  }
  await setConnectionType('none');
  await expectNoSavedTickets(await backend.signInResident());
  await openApp(backend, '/profile', { resident });
  await pressButton('Kijelentkezés');
  await screen.findByText('Kijelentkezik?');
  fireEvent.press(screen.getAllByLabelText('Kijelentkezés').at(-1));
  await screen.findByText('Kijelentkezett.');
  await expectNoSavedTickets(resident);
});
