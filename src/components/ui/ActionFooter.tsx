import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ActionFooterProps {
  children: ReactNode;
}

/** Keeps a screen's main action under the thumb, above the home bar and the keyboard. */
export function ActionFooter({ children }: ActionFooterProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View className="gap-2 px-4 py-3">{children}</View>
    </View>
  );
}
