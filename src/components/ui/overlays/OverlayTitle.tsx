import { useEffect, useRef, type ReactElement } from 'react';
import type { Text, TextProps } from 'react-native';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { AppText } from '@/components/ui/display/AppText';

/** Longer than a sheet's opening animation: a screen reader does not focus an off-screen element. */
const FOCUS_DELAY_MS = 400;

/** An overlay is a plain view, so the system does not move the screen reader's focus into it. */
export function OverlayTitle(textProps: TextProps): ReactElement {
  const { screenReader } = usePlatformServices();
  const titleRef = useRef<Text>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      if (titleRef.current) screenReader.sendAccessibilityEvent(titleRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [screenReader]);

  return <AppText ref={titleRef} role="heading" variant="section" {...textProps} />;
}
