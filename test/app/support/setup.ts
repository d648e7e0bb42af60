import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { restoreSession } from '@/store/session';
import { resetNetwork } from './network';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-secure-store', () => jest.requireActual('./secureStoreMock'));
jest.mock('expo-screen-capture');
jest.mock('expo-splash-screen');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
// FlashList's own jestSetup mocks this module too, but it also refers to an export that no longer exists.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 70 }),
}));

// React captures a stack for every element that it creates, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 15_000 });

// Query results arrive outside the test's own calls, and React expects every update inside act().
notifyManager.setNotifyFunction((notify) => void act(notify));

// These library components set state from their own timers and promises, which a test cannot wrap in act().
const TIMER_DRIVEN_COMPONENT =
  /^(BottomTabView|Icon$|ViewHolderCollection|ReactNativeModal|withAnimatable|Animated\(|ForwardRef\(FlashList)/;
const logError = console.error;
console.error = (message, ...values) => {
  const isTimerUpdate = /not wrapped in act/.test(message) && TIMER_DRIVEN_COMPONENT.test(values[0]);
  if (!isTimerUpdate) logError(message, ...values);
};

// Garbage collection timers would keep the process alive after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => {
  jest.clearAllMocks();
  resetNetwork();
});

afterEach(async () => {
  cleanup();
  await AsyncStorage.clear();
  // With empty storage, this wipes the session as a fresh install does.
  await restoreSession();
});
