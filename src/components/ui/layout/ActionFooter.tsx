import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '@/hooks/ui/useKeyboardHeight';

interface ActionFooterProps {
  children: ReactNode;
  /** For a sheet that fits its content, where a change of height interrupts the closing animation. */
  hasFixedInset?: boolean;
}

/** Pins a screen's main action above the home bar and the keyboard. */
export function ActionFooter({ children, hasFixedInset = false }: ActionFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const paddingBottom = isKeyboardVisible && !hasFixedInset ? 0 : insets.bottom;

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom }}>
      <View className="gap-2 px-4 py-3">{children}</View>
    </View>
  );
}
