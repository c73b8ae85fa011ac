import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GradientName } from '@/lib/theme';
import { GradientPanel } from './GradientPanel';

interface HeroPanelProps {
  gradient: GradientName;
  children: ReactNode;
}

/** The `hero` of a ScreenContent. Its gradient extends under the status bar. */
export function HeroPanel({ gradient, children }: HeroPanelProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <GradientPanel
      gradient={gradient}
      className="mb-3 rounded-b-sheet"
      style={{ paddingTop: insets.top }}
    >
      {children}
    </GradientPanel>
  );
}
