import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';

interface MenuRowProps {
  tile: ReactNode;
  title: string;
  /** Joined with dots. Those that are null or false are left out. */
  details: (string | null | false)[];
  badges?: ReactNode;
  note?: string | null;
  /** A control of its own, beside the row. */
  action?: ReactNode;
  /** Part of the row's own touch target. */
  trailing?: ReactNode;
  /** Without it, the row is disabled. */
  onPress?: () => void;
}

export function MenuRow({
  tile,
  title,
  details,
  badges,
  note,
  action,
  trailing,
  onPress,
}: MenuRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const caption = details.filter(Boolean).join(' · ');

  return (
    <View className="-mx-1">
      <View className="flex-row items-center gap-2">
        <Pressable
          role="button"
          disabled={!onPress}
          onPress={() => onPress?.()}
          className="flex-1 flex-row items-center gap-3 py-2.5 active:opacity-60"
        >
          {!isCompact && tile}
          <View className="flex-1 gap-0.5">
            <AppText variant="label">{title}</AppText>
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              {caption !== '' && (
                <AppText variant="caption" color="muted" className="shrink">
                  {caption}
                </AppText>
              )}
              {badges}
            </View>
          </View>
          {trailing}
        </Pressable>
        {action}
      </View>
      {note && (
        <AppText variant="caption" className="px-1 pb-2.5">
          {note}
        </AppText>
      )}
    </View>
  );
}
