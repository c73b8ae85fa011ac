import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { Billing } from './types';

const MANAGEMENT_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

/** The app links no billing library, so this adapter reports purchases as unavailable. */
export const storeBilling: Billing = {
  getOffers: async () => [],
  purchase: async () => ({ status: 'failed' }),
  restore: async () => null,
  getEntitlement: async () => null,
  async openManagement() {
    await Linking.openURL(MANAGEMENT_URL);
  },
};
