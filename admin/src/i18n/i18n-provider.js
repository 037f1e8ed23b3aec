import polyglotI18nProvider from 'ra-i18n-polyglot';
import { frameworkMessages } from './framework-messages.js';

// The pages pass Hungarian text where react-admin expects a key, so a missing key is shown as it is.
export const i18nProvider = polyglotI18nProvider(
  () => frameworkMessages,
  'hu',
  [{ locale: 'hu', name: 'Magyar' }],
  { allowMissing: true },
);
