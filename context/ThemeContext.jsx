import { THEME_COLORS } from '@kapualj/domain/design-tokens';
import { colorScheme } from 'nativewind';
import { createContext, use, useEffect, useLayoutEffect, useState } from 'react';
import { AccessibilityInfo, Platform, useColorScheme, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';

// From this font scale on, rows of text no longer fit side by side on a phone.
const LARGE_FONT_SCALE = 1.3;

const ThemeContext = createContext({
  scheme: 'light',
  colors: THEME_COLORS.light,
  textScale: 1,
  isLargeText: false,
  isMotionReduced: false,
});

/** Reanimated reads the setting once at start-up; the listener follows later changes. */
function useIsMotionReduced() {
  const [isMotionReduced, setIsMotionReduced] = useState(useReducedMotion());
  useEffect(() => {
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => listener.remove();
  }, []);
  return isMotionReduced;
}

export function ThemeProvider({ children }) {
  const { theme } = useSettings().settings;
  // `textScale` is the part of the font scale that the platform does not apply to text by itself.
  const { textScale = 1 } = useServices();
  const { fontScale } = useWindowDimensions();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isMotionReduced = useIsMotionReduced();
  const scheme = theme === 'system' ? systemScheme : theme;

  useLayoutEffect(() => {
    // In a browser, NativeWind does not resolve 'system' to its dark class.
    colorScheme.set(Platform.OS === 'web' ? scheme : theme);
  }, [scheme, theme]);

  const value = {
    scheme,
    colors: THEME_COLORS[scheme],
    textScale,
    isLargeText: fontScale * textScale >= LARGE_FONT_SCALE,
    isMotionReduced,
  };
  return <ThemeContext value={value}>{children}</ThemeContext>;
}

/** `{ scheme, colors, textScale, isLargeText, isMotionReduced }` */
export const useTheme = () => use(ThemeContext);
