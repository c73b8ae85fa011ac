import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '@/contexts/SessionContext';
import { useOnReconnect } from '@/hooks/session/useOnReconnect';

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
    return () => {
      appStateSubscription.remove();
      stopEngines();
    };
  }, [sync, photoSync]);

  useOnReconnect(() => void sync.requestSync('full'));
}
