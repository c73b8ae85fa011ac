import * as Linking from 'expo-linking';
import { AccessibilityInfo, BackHandler, PixelRatio, Platform } from 'react-native';
import { AndroidDateTimePicker } from '@/components/ui/forms/AndroidDateTimePicker';
import { IosDateTimePicker } from '@/components/ui/forms/IosDateTimePicker';
import { deleteTemporaryFiles } from '@/platform/cacheDirectories';
import { systemFilePicker } from '@/platform/filePicker';
import { acquireWakeLock } from '@/platform/keepAwake';
import { localNotifications } from '@/platform/localNotifications';
import { systemPhotoPicker } from '@/platform/photoPicker';
import { secureEndedSessionStore, secureTokenStore } from '@/platform/secureTokenStore';
import { shareSheet } from '@/platform/shareSheet';
import { sqliteDatabaseStore } from '@/platform/sqliteDatabaseStore';
import { storeBilling } from '@/platform/storeBilling';
import type { PlatformServices } from '@/platform/types';

export function createNativeServices(apiUrl: string): PlatformServices {
  deleteTemporaryFiles();
  return {
    apiUrl,
    tokenStore: secureTokenStore,
    endedSessionStore: secureEndedSessionStore,
    databaseStore: sqliteDatabaseStore,
    billing: storeBilling,
    notifications: localNotifications,
    documentSharing: shareSheet,
    photoPicker: systemPhotoPicker,
    filePicker: systemFilePicker,
    systemSettings: {
      openAppSettings: Linking.openSettings,
      getFontScale: PixelRatio.getFontScale,
    },
    acquireWakeLock,
    backHandler: BackHandler,
    screenReader: AccessibilityInfo,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
