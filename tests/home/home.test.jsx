import { toCalendarDate } from '@kapualj/domain/budapest-time';
import { getNameDays } from '@kapualj/domain/name-days';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, RefreshControl, Share } from 'react-native';
import { openApp, pressButton, setUpBackend, waitForPathname } from '../support/app';

const backend = setUpBackend();

const listNews = async (query = '') => (await backend.guest.get(`/news${query}`)).body.items;
const getNewsCardLabels = () =>
  screen
    .getAllByRole('button', { name: /^(Hír|Közlemény|Útlezárás|Fejlesztés): / })
    .map(({ props }) => props.accessibilityLabel);

it("acceptance check 1: a guest sees the weather, today's name day, three rates and news", async () => {
  const [newestItem] = await listNews();

  await openApp(backend);

  await screen.findByText(/^−?\d+ °C$/);
  await waitFor(() =>
    screen.getByText(getNameDays(toCalendarDate(new Date())).join(', ') || 'Szökőnap'),
  );
  expect(screen.getAllByText(/^(EUR|USD|CHF) \d+,\d\d Ft$/)).toHaveLength(3);
  await waitFor(() => expect(getNewsCardLabels()[0]).toContain(newestItem.title));
  expect(screen.queryByText(/bejelentkezés/i)).toBeNull();
});

it('acceptance check 2: a guest who follows road closures sees them first, also after a restart', async () => {
  const closures = await listNews('?type=road_closure');
  await openApp(backend);

  await pressButton('Témák beállítása');
  await pressButton('Útlezárás', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Útlezárás', checked: true });
  await pressButton('Kész');
  await waitForPathname('/');
  await openApp(backend);

  await waitFor(() =>
    expect(getNewsCardLabels().slice(0, closures.length + 1)).toEqual([
      ...closures.map(({ title }) => expect.stringContaining(title)),
      expect.stringMatching(/^Közlemény: /),
    ]),
  );
});

it('loads a new item when Home is pulled', async () => {
  const editor = await backend.signInStaff('editor');
  await openApp(backend);
  await waitFor(getNewsCardLabels);
  await editor.post('/staff/news', { title: 'Friss hír', body: '<p>Most érkezett.</p>' });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  await screen.findByRole('button', { name: /^Hír: Friss hír/ });
});

it('starts on a shared link, shares the same link, and has Home behind it', async () => {
  const [{ id, title }] = await listNews();
  const url = `${backend.url}/hirek/${id}`;
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await openApp(backend, `https://app.example.hu/hirek/${id}?fbclid=1`);
  await screen.findByRole('heading', { name: title });
  await pressButton('Megosztás');

  expect(share).toHaveBeenCalledWith(
    Platform.select({
      ios: { message: title, url },
      android: { title, message: `${title}\n${url}` },
    }),
  );
  await pressButton('Vissza');
  await screen.findByText('Mai névnap');
});

it('finds news without accents and opens a result', async () => {
  await openApp(backend, '/news/search');

  const searchField = await screen.findByPlaceholderText('Keresés a hírekben');
  const controlCount = screen.UNSAFE_getAllByType(RefreshControl).length;
  fireEvent.changeText(searchField, 'vizvezeteket cserelnek');
  // The list accepts touches once its rows have reported their size.
  const layout = { x: 0, y: 0, width: 354, height: 122 };
  fireEvent(await screen.findByTestId('news-card'), 'layout', { nativeEvent: { layout } });
  // On Android, a control that appeared with the results would remount the list.
  expect(screen.UNSAFE_getAllByType(RefreshControl)).toHaveLength(
    controlCount + Platform.select({ ios: 1, android: 0 }),
  );
  await pressButton(/^Útlezárás: Vízvezetéket/);

  await screen.findByText('A lezárás ideje');
});
