import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export function useOnForeground(onForeground: () => void): void {
  const handleForeground = useEffectEvent(onForeground);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, []);
}
