import { useEffect, useEffectEvent } from 'react';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';

/** Takes over Android's back button while the caller is mounted. The latest mount wins. */
export function useBackPress(onBackPress: () => void): void {
  const { backHandler } = usePlatformServices();
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    const subscription = backHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [backHandler]);
}
