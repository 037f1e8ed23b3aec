import { THEME_COLORS } from '@kapualj/domain/design-tokens';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, Dimensions, View, useColorScheme } from 'react-native';
import { Slanted } from '../../components/ui/Slanted';
import { openApp, pressButton, setUpBackend } from '../support/app';

const backend = setUpBackend({ isSeeded: false });

const getStackAnimations = () =>
  screen.root.findAll(({ props }) => props.stackAnimation).map(({ props }) => props.stackAnimation);

afterEach(() => useColorScheme.mockReturnValue('light'));

it('acceptance check 12: follows the system theme until the user chooses one', async () => {
  const setNativeColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const expectTextColor = (color) =>
    waitFor(() => expect(screen.getByText('Világos')).toHaveStyle({ color }));
  useColorScheme.mockReturnValue('dark');

  await openApp(backend, '/settings/appearance');
  await expectTextColor(THEME_COLORS.dark.text);
  expect(setNativeColorScheme).not.toHaveBeenCalledWith('dark');

  await pressButton('Világos', 'radio');
  await expectTextColor(THEME_COLORS.light.text);
  expect(setNativeColorScheme).toHaveBeenLastCalledWith('light');
});

it('acceptance check 12: screens change without a transition once motion is reduced', async () => {
  await openApp(backend, '/settings/appearance');
  expect(getStackAnimations()).toContain('default');

  await act(async () => {
    for (const [eventName, listener] of AccessibilityInfo.addEventListener.mock.calls) {
      if (eventName === 'reduceMotionChanged') listener(true);
    }
  });

  expect(new Set(getStackAnimations())).toEqual(new Set(['none']));
});

it('keeps the tab bar above the home indicator, and drops its label at large text sizes', async () => {
  const window = Dimensions.get('window');
  await openApp(backend, '/more');
  expect(screen.UNSAFE_getByProps({ role: 'navigation' }).props.style).toEqual({ bottom: 34 + 15 });
  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(/Több/);

  await act(async () => Dimensions.set({ window: { ...window, fontScale: 2 }, screen: window }));

  expect(screen.getByRole('tab', { name: 'Több', selected: true })).not.toHaveTextContent(/Több/);
  await act(async () => Dimensions.set({ window, screen: window }));
});

it('slants text by 10 degrees with transforms that the platform supports', () => {
  const applyTransform = ([x, y], { rotate = 0, skewX = 0, scaleX = 1, scaleY = 1 }) => {
    const angle = parseFloat(rotate);
    return [
      scaleX * (x * Math.cos(angle) - y * Math.sin(angle)) + y * Math.tan(parseFloat(skewX)),
      scaleY * (x * Math.sin(angle) + y * Math.cos(angle)),
    ];
  };
  render(<Slanted />);
  const transforms = screen.UNSAFE_getAllByType(View).flatMap(({ props }) => props.style.transform);

  const [x, y] = transforms.reduceRight(applyTransform, [100, -10]);

  expect(x).toBeCloseTo(100 + 10 * Math.tan(Math.PI / 18));
  expect(y).toBeCloseTo(-10);
});
