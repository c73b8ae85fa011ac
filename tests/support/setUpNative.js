/* global beforeAll */
require('react-native-gesture-handler/jestSetup');
require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop/dist/runtime/native/styles').injectData(
  require('../../.expo/styles.json'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));
// The Reanimated mock returns the raw value from makeMutable; @gorhom/bottom-sheet calls get() on it.
const reanimatedMock = require('react-native-reanimated/mock');
reanimatedMock.makeMutable = reanimatedMock.useSharedValue;
reanimatedMock.useReducedMotion = () => false;
// The Android picker requires the RNCDatePicker TurboModule at import time.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: () => {} }),
}));
jest.mock('expo-localization', () => ({
  useLocales: jest.fn(() => [{ languageTag: 'en-US', regionCode: 'US' }]),
  useCalendars: jest.fn(() => [
    { uses24hourClock: false, firstWeekday: 1, timeZone: 'America/New_York' },
  ]),
}));
// The test renderer has no native views, and the sheet warns when its scroll view has no tag.
jest.mock('@gorhom/bottom-sheet/lib/commonjs/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));
// Metro resolves the source, whose callbacks Babel turns into worklets. Jest resolves the CommonJS build.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// On Android the sheet's body has opacity 0 until a layout pass, which the test renderer never runs.
jest.mock('@gorhom/bottom-sheet/lib/commonjs/components/bottomSheet/BottomSheetBody', () => ({
  BottomSheetBody: 'BottomSheetBody',
}));

// Compiling the WebAssembly takes real time, which a query under fake timers does not wait for.
beforeAll(() => require('sql.js')());
