import { Platform } from 'react-native';
import { AndroidDateTimePicker } from '@/components/ui/forms/AndroidDateTimePicker';
import { IosDateTimePicker } from '@/components/ui/forms/IosDateTimePicker';
import { storeBilling } from '@/platform/storeBilling';
import type { PlatformServices } from '@/platform/types';
import { createMemoryTokenStore } from '@tests/support/memoryTokenStore';
import { createSqlJsDatabaseStore } from '@tests/support/sqlJsDatabase';

export function createTestServices(): PlatformServices {
  return {
    apiUrl: 'https://api.spoonlet.test',
    tokenStore: createMemoryTokenStore(),
    endedSessionStore: createMemoryTokenStore(),
    databaseStore: createSqlJsDatabaseStore(),
    billing: { ...storeBilling, openManagement: jest.fn(async () => {}) },
    notifications: {
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      replaceSchedule: jest.fn(async () => {}),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    documentSharing: {
      sharePdf: jest.fn(async () => {}),
      shareCsv: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      deleteExports: jest.fn(),
    },
    photoPicker: {
      takePhoto: jest.fn(async () => []),
      choosePhotos: jest.fn(async () => []),
      recoverPhotos: jest.fn(async () => []),
    },
    filePicker: { chooseFile: jest.fn(async () => null) },
    systemSettings: { openAppSettings: jest.fn(async () => {}), getFontScale: () => 1 },
    acquireWakeLock: jest.fn(() => () => {}),
    backHandler: { addEventListener: jest.fn(() => ({ remove: () => {} })) },
    screenReader: { sendAccessibilityEvent: jest.fn() },
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
