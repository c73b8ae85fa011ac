import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ShortcutButton } from '@/components/ui/ShortcutButton';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

const MIN_SINGLE_ROW_WIDTH = 350;

const SHORTCUTS = [
  { label: 'Report a reaction', icon: 'add-circle', tone: 'coral', path: '/reactions/report' },
  { label: 'History', icon: 'pulse', tone: 'purple', path: '/reactions' },
  { label: 'Emergency', icon: 'medkit', tone: 'red', path: '/urgent-notice' },
] as const;

export function TimelineShortcuts(): ReactElement {
  const isCompact = useIsCompactLayout(MIN_SINGLE_ROW_WIDTH);

  return (
    <View className="flex-row flex-wrap gap-2">
      {SHORTCUTS.map(({ path, ...shortcut }) => (
        <ShortcutButton
          key={path}
          {...shortcut}
          isStacked={!isCompact}
          onPress={() => router.navigate(path)}
        />
      ))}
    </View>
  );
}
