import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { AppText, type TextColor } from '@/components/ui/display/AppText';
import { Icon, type IconName } from '@/components/ui/display/Icon';

const variants = {
  primary: { classes: 'min-h-[52px] px-5 bg-primary', color: 'on-primary' },
  outline: { classes: 'min-h-[52px] px-5 border border-link', color: 'link' },
  destructive: { classes: 'min-h-[52px] px-5 bg-emergency', color: 'on-emergency' },
  tinted: { classes: 'min-h-11 px-4 bg-coral-tint', color: 'coral' },
  link: { classes: 'min-h-11 min-w-11', color: 'link' },
  destructiveLink: { classes: 'min-h-11 min-w-11', color: 'red' },
} satisfies Record<string, { classes: string; color: TextColor }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** Replaces `label` for screen readers where the label needs its context. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { classes, color } = variants[variant];
  const isLink = variant === 'link' || variant === 'destructiveLink';
  // No frame joins a link's icon to a label that wraps, so the label stays beside it.
  const alignmentClass = isLink && icon ? 'text-left' : 'text-center';
  const opacityClass = isDisabled ? 'opacity-50' : 'opacity-100';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-button py-2 active:opacity-70 ${classes} ${opacityClass} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <AppText variant="label" color={color} className={`shrink ${alignmentClass}`}>
        {label}
      </AppText>
    </Pressable>
  );
}
