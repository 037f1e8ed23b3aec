import { SWRConfig } from 'swr';
import { ServicesProvider } from './ServicesContext';
import { SessionProvider } from './SessionContext';
import { SettingsProvider } from './SettingsContext';

// swr's own triggers and timers know nothing of screens or the app state, so `useCachedResource`
// decides when to revalidate.
const SWR_OPTIONS = {
  provider: () => new Map(),
  compare: Object.is,
  revalidateIfStale: false,
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  shouldRetryOnError: false,
  dedupingInterval: 0,
  loadingTimeout: 0,
};

export function DataProviders({ platformServices, children }) {
  return (
    <SWRConfig value={SWR_OPTIONS}>
      <ServicesProvider platformServices={platformServices}>
        <SessionProvider>
          <SettingsProvider>{children}</SettingsProvider>
        </SessionProvider>
      </ServicesProvider>
    </SWRConfig>
  );
}
