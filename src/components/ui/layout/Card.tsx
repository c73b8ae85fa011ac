import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

const paddingClasses = { none: '', small: 'p-3', medium: 'p-4' };

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must not contain another control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  padding?: keyof typeof paddingClasses;
  className?: string;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  padding = 'medium',
  className = '',
}: CardProps): ReactElement {
  const classes = `rounded-card bg-surface shadow-card ${paddingClasses[padding]} ${className}`;

  if (!onPress) {
    return <View className={classes}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`active:bg-gray-tint ${classes}`}
    >
      {children}
    </Pressable>
  );
}
