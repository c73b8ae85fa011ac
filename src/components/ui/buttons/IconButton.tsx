import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { ColorToken } from '@/lib/theme';
import { Icon, type IconName } from '@/components/ui/display/Icon';

const variantClasses = {
  raised: 'bg-surface shadow-card',
  plain: 'bg-transparent',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantClasses;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color = 'text',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:bg-gray-tint ${variantClasses[variant]}`}
    >
      <Icon name={icon} size={22} color={isDisabled ? 'track' : color} />
    </Pressable>
  );
}
