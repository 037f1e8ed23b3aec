import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTheme } from '../../context/ThemeContext';
import { VersionGate } from './VersionGate';

/** The stack of all screens, with the system's own surfaces coloured to match the theme. */
export function RootStack() {
  const { scheme, colors, isMotionReduced } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenLayout={({ route, children }) => (
          <VersionGate routeName={route.name}>{children}</VersionGate>
        )}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      />
    </ThemeProvider>
  );
}
