import * as Linking from 'expo-linking';
import { AccessibilityInfo, BackHandler, PixelRatio, Platform } from 'react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { localNotifications } from './localNotifications';
import { deleteTemporaryPhotos, systemPhotoPicker } from './photoPicker';
import { secureEndedSessionStore, secureTokenStore } from './secureTokenStore';
import { shareSheet } from './shareSheet';
import { sqliteDatabaseStore } from './sqliteDatabaseStore';
import { storeBilling } from './storeBilling';
import type { PlatformServices } from './types';

export function createNativeServices(apiUrl: string): PlatformServices {
  deleteTemporaryPhotos();
  return {
    apiUrl,
    tokenStore: secureTokenStore,
    endedSessionStore: secureEndedSessionStore,
    databaseStore: sqliteDatabaseStore,
    billing: storeBilling,
    notifications: localNotifications,
    documentSharing: shareSheet,
    photoPicker: systemPhotoPicker,
    systemSettings: {
      openAppSettings: Linking.openSettings,
      getFontScale: PixelRatio.getFontScale,
    },
    backHandler: BackHandler,
    screenReader: AccessibilityInfo,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
