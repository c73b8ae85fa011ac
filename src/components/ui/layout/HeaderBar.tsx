import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface HeaderBarProps {
  children?: ReactNode;
}

/** A row that stays clear of the status bar. */
export function HeaderBar({ children }: HeaderBarProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center justify-between gap-2 px-4 pb-2 pt-3">{children}</View>
    </View>
  );
}
