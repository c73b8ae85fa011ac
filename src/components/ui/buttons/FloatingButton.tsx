import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Icon, type IconName } from '@/components/ui/display/Icon';

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Floats over a tab's content, which needs `pb-24` to scroll clear of it. */
export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute bottom-4 right-4 min-h-[52px] flex-row items-center gap-2 rounded-full bg-primary px-5 shadow-floating active:opacity-80"
    >
      <Icon name={icon} size={22} color="on-primary" />
      <AppText variant="label" color="on-primary">
        {label}
      </AppText>
    </Pressable>
  );
}
