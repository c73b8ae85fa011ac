import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';

/**
 * Takes over Android's back button while the caller is mounted, unless another route covers it, as
 * the Urgent Notice covers a sheet. The latest mount wins.
 */
export function useBackPress(onBackPress: () => void): void {
  const { backHandler } = usePlatformServices();
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent((): boolean => {
    if (isFocused) onBackPress();
    return isFocused;
  });

  useEffect(() => {
    const subscription = backHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [backHandler]);
}
