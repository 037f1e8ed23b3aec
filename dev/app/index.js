import { registerApp } from '../../register-app';
import { Platform } from 'react-native';

const addresses = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL || 'http://127.0.0.1:4000',
  mockServerUrl: process.env.EXPO_PUBLIC_MOCK_SERVER_URL || 'http://127.0.0.1:4010',
  // Browser tests share one build, and each has a backend of its own.
  ...globalThis.kapualjAddresses,
};

if (Platform.OS === 'web') {
  require('./browser-services').createBrowserServices(addresses).then(registerApp);
} else {
  registerApp(require('./phone-services').createPhoneServices(addresses));
}
