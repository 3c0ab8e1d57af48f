/** Replaces the native half of libraries, with their own mocks where they publish one. */
import { configure } from '@testing-library/react-native';

import './failOnConsoleOutput';
import { installIdleCallback } from '../dev/fakes/installIdleCallback';

installIdleCallback();

// Timers are fake, so this is simulated time and does not depend on the machine's speed.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => jest.setSystemTime(new Date('2026-07-14T09:40:00+02:00')));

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
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digestStringAsync: async (algorithm: string, data: string) =>
      createHash(algorithm).update(data).digest('hex'),
  };
});
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('expo-localization', () => ({
  useLocales: jest.fn(() => [{ languageCode: 'en', regionCode: 'GB' }]),
  useCalendars: jest.fn(() => [{ timeZone: 'Europe/Paris' }]),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(async () => ({ status: 'undetermined', canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', canAskAgain: true })),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

// FlashList renders no row until it has measured itself. Its own jestSetup is broken in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 68 }),
}));

// A test calls the handlers given to the iOS component, or to the Android `open` function.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Host components, on which a test reads the props and fires the events.
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'MapMarker',
  Polygon: 'MapPolygon',
  Polyline: 'MapPolyline',
  PROVIDER_GOOGLE: 'google',
}));
