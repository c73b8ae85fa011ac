import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '@/contexts/SessionContext';

/** Runs the sync engine while the app is in the foreground, and syncs on reconnect. */
export function useSyncTriggers(): void {
  const { sync } = useSession();

  useEffect(() => {
    sync.start();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') sync.start();
      if (appState === 'background') void sync.stop();
    });
    const networkSubscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) void sync.requestSync('full');
    });
    return () => {
      appStateSubscription.remove();
      networkSubscription.remove();
      void sync.stop();
    };
  }, [sync]);
}
