import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CrashScreen } from '../components/navigation/CrashScreen';
import { RootStack } from '../components/navigation/RootStack';
import { DialogHost } from '../components/ui/DialogHost';
import { FONT_ASSETS } from '../components/ui/fonts';
import { ToastHost } from '../components/ui/ToastHost';
import { DialogProvider } from '../context/DialogContext';
import { PushProvider } from '../context/PushContext';
import { ReportQueueProvider } from '../context/ReportQueueContext';
import { ThemeProvider } from '../context/ThemeContext';
import { i18n } from '../locales/i18n';

SplashScreen.preventAutoHideAsync();

// A screen that a link opens has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ error }) {
  return (
    <ThemeProvider>
      <CrashScreen error={error} />
    </ThemeProvider>
  );
}

export default function RootLayout() {
  // If a font fails to load, the app runs in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <DialogProvider>
            <PushProvider>
              <ReportQueueProvider>
                <RootStack />
              </ReportQueueProvider>
            </PushProvider>
            <DialogHost />
            <ToastHost />
          </DialogProvider>
        </ThemeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
