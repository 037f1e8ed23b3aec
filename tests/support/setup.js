import './app-state';
import './console-problems';
import './timers';
// TZDate must extend the real Date, before a test's fake timers replace it.
import '@date-fns/tz';
import { configure } from '@testing-library/react-native';
import { Dimensions, ScrollView, View } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { resetDevice } from './device';
import { fetchOverNetwork } from './network';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const ROW_HEIGHT = 100;
Dimensions.set({ window: WINDOW, screen: WINDOW });
// A virtualised list waits for the size of its scroll view and of its rows.
View.prototype.measure = (reportSize) => reportSize(0, 0, WINDOW.width, ROW_HEIGHT, 0, 0);
ScrollView.prototype.componentDidMount = function reportLayout() {
  this.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, ...WINDOW } } });
};

const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
globalThis.FormData = installFormDataPatch(NativeFormData);
globalThis.fetch = fetchOverNetwork;
// Node has this global and Hermes does not.
delete globalThis.crypto;

// Generous, for loaded machines: tests wait for conditions, so a passing run never uses this up.
configure({ asyncUtilTimeout: 60_000 });

beforeEach(async () => {
  // Responses from the real server update the screens outside any act() call.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  await resetDevice();
});
