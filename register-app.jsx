import '@expo/metro-runtime';
import './global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { DataProviders } from './context/DataProviders';

const routes = require.context('./app', true, /\.jsx?$/);

export function Root({ platformServices }) {
  return (
    <DataProviders platformServices={platformServices}>
      <ExpoRoot context={routes} />
    </DataProviders>
  );
}

/** Starts the app on `platformServices`, which the entry point chooses. */
export function registerApp(platformServices) {
  registerRootComponent(() => <Root platformServices={platformServices} />);
}
