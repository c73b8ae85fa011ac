import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/ui/display/Icon';
import { ShortcutButton } from '@/components/ui/buttons/ShortcutButton';
import type { Tone } from '@/lib/theme';

export interface Shortcut {
  label: string;
  icon: IconName;
  tone: Tone;
  path: string;
}

interface ShortcutRowProps {
  shortcuts: Shortcut[];
  /** Puts each icon above its label, for a row of longer labels. */
  isStacked?: boolean;
}

export const ShortcutRow = memo(function ShortcutRow({
  shortcuts,
  isStacked = false,
}: ShortcutRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {shortcuts.map(({ path, ...shortcut }) => (
        <ShortcutButton
          key={path}
          {...shortcut}
          isStacked={isStacked}
          onPress={() => router.navigate(path)}
        />
      ))}
    </View>
  );
});
