import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '@/contexts/SessionContext';

/** Runs the sync engines while the app is in the foreground, and syncs on reconnect. */
export function useSyncTriggers(): void {
  const { sync, photoSync } = useSession();

  useEffect(() => {
    const engines = [sync, photoSync];
    const startEngines = (): void => engines.forEach((engine) => engine.start());
    const stopEngines = (): void => engines.forEach((engine) => void engine.stop());

    startEngines();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') startEngines();
      if (appState === 'background') stopEngines();
    });
    const networkSubscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) void sync.requestSync('full');
    });
    return () => {
      appStateSubscription.remove();
      networkSubscription.remove();
      stopEngines();
    };
  }, [sync, photoSync]);
}
