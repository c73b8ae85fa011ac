import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { SessionManager } from '@/services/sessionService';

/** Completes offline sign-outs on launch, on reconnect and on a return to the foreground. */
export function useTokenRevocation(sessionManager: SessionManager): void {
  useEffect(() => {
    void sessionManager.revokeTokens();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void sessionManager.revokeTokens();
    });
    const networkSubscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) void sessionManager.revokeTokens();
    });
    return () => {
      appStateSubscription.remove();
      networkSubscription.remove();
    };
  }, [sessionManager]);
}
