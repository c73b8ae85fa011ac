import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Icon, type IconName } from '@/components/ui/display/Icon';
import { getSelectionClasses } from './selectionClasses';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  accessibilityLabel = label,
  leading,
  trailingIcon,
}: ChipProps): ReactElement {
  const color = isSelected ? 'coral' : 'text';

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-[22px] px-3.5 py-1.5 active:opacity-70 ${getSelectionClasses(isSelected)}`}
    >
      {role === 'checkbox' && isSelected && <Icon name="checkmark" size={16} color={color} />}
      {leading}
      <AppText variant="control" color={color} className="shrink">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Pressable>
  );
}
