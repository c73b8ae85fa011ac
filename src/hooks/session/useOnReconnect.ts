import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onReconnect` on a change from disconnected to connected. expo-network also reports an
 * unchanged state: on Android for each change of signal or bandwidth, and on iOS when it starts.
 */
export function useOnReconnect(onReconnect: () => void): void {
  const handleReconnect = useEffectEvent(onReconnect);

  useEffect(() => {
    let wasConnected: boolean | undefined;
    // Android sends no event for a launch without a network.
    void getNetworkStateAsync().then(({ isConnected }) => {
      wasConnected ??= isConnected;
    });
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected && wasConnected === false) handleReconnect();
      wasConnected = isConnected;
    });
    return () => subscription.remove();
  }, []);
}
