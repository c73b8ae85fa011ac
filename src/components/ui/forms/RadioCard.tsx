import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';

interface RadioCardProps {
  title: string;
  subtitle: string;
  badge?: ReactNode;
  /** A short value at the end of the card, such as a price. */
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a radio group whose options need a line of explanation. */
export function RadioCard({
  title,
  subtitle,
  badge,
  detail,
  isSelected,
  onPress,
}: RadioCardProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const borderClass = isSelected ? 'border-link' : 'border-surface';
  const detailText = detail !== undefined && <AppText variant="item">{detail}</AppText>;

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`flex-row items-center gap-3 rounded-card border-2 bg-surface p-3 shadow-card active:bg-gray-tint ${borderClass}`}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? 'link' : 'muted'}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="item" className="max-w-full">
            {title}
          </AppText>
          {badge}
        </View>
        {isCompact && detailText}
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
      </View>
      {!isCompact && detailText}
    </Pressable>
  );
}
