import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openApp, pressButton, setConnectionType, setUpBackend, testHost } from '../support/app';

const backend = setUpBackend({ isSeeded: false });
let survey;
let resident;
beforeEach(async () => {
  survey = await testHost.createTestSurvey(backend);
  resident = await backend.signInResident();
  await openApp(backend, `/surveys/${survey.id}`, { resident });
  await pressButton('Kert', 'radio');
});

const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

it('acceptance check 9: keeps the answers until they are sent, then takes no second response', async () => {
  fireEvent.changeText(screen.getByLabelText('Egyéb javaslata'), 'Több padot');
  await pressButton('Beküldés');
  await expectText('Kérjük, válaszoljon erre a kérdésre.');
  await waitFor(() => {
    const [focusedElement] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    expect(focusedElement.props.children[0]).toBe('3. Mennyire elégedett?');
  });
  await pressButton('4 pont', 'radio');

  await setConnectionType('none');
  await openApp(backend, `/surveys/${survey.id}`);
  await expectText(/A beküldéshez internet kell/);
  expect(screen.getByRole('button', { name: 'Beküldés' })).toBeDisabled();
  await setConnectionType('wifi');
  await pressButton('Beküldés');
  await expectText('Köszönjük a válaszait!');
  const [{ answers }] = (await resident.get('/me/export')).body.surveyResponses;
  expect(answers.map(({ value }) => value)).toEqual(['Kert', 4, 'Több padot']);

  await openApp(backend, '/surveys');
  await pressButton(/Kitöltötte/);
  await expectText('Ezt a kérdőívet már kitöltötte');
  expect(screen.queryByRole('button', { name: 'Beküldés' })).toBeNull();
});

it('shows "already answered" when another device answered first', async () => {
  await pressButton('4 pont', 'radio');
  await testHost.postAnswers(resident, survey);
  await pressButton('Beküldés');
  await expectText('Ezt a kérdőívet már kitöltötte');
});

it('asks again for an answer whose option staff have removed', async () => {
  await pressButton('4 pont', 'radio');
  const editor = await backend.signInStaff('editor');
  survey.questions[0].options = ['Játszótér', 'Uszoda'];
  await editor.put(`/staff/surveys/${survey.id}`, survey);
  await pressButton('Beküldés');
  await expectText(/A kérdőív közben megváltozott/);
  await pressButton('Uszoda', 'radio');
  await pressButton('Beküldés');
  await expectText('Köszönjük a válaszait!');
});

it('hides unsent answers from another account and deletes them at sign-out', async () => {
  const listDraftKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes(survey.id));
  await openApp(backend, `/surveys/${survey.id}`, { resident: await backend.signInResident() });
  expect(await screen.findByRole('radio', { name: 'Kert' })).not.toBeChecked();
  expect(await listDraftKeys()).toHaveLength(1);

  await openApp(backend, '/profile');
  await pressButton('Kijelentkezés');
  await expectText('Kijelentkezik?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Kijelentkezés' }).at(-1));
  await waitFor(async () => expect(await listDraftKeys()).toEqual([]));
});
