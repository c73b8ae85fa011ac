import { memo, type ReactElement, type Ref } from 'react';
import { Text, type TextProps } from 'react-native';

const variantClasses = {
  title: 'font-display text-title',
  headline: 'font-display text-headline',
  section: 'font-display text-section',
  item: 'font-display text-item',
  cardTitle: 'font-display text-body',
  body: 'font-regular text-body',
  label: 'font-strong text-body',
  control: 'font-strong text-control',
  caption: 'font-regular text-caption',
  captionStrong: 'font-strong text-caption',
  small: 'font-regular text-overline',
  smallStrong: 'font-strong text-overline',
  overline: 'font-strong text-overline uppercase tracking-[0.5px]',
};

export const textColorClasses = {
  text: 'text-text',
  heading: 'text-heading',
  muted: 'text-muted',
  link: 'text-link',
  coral: 'text-coral',
  green: 'text-green',
  blue: 'text-blue',
  yellow: 'text-yellow',
  purple: 'text-purple',
  red: 'text-red',
  gray: 'text-gray',
  'on-primary': 'text-on-primary',
  'on-emergency': 'text-on-emergency',
  'hero-accent': 'text-hero-accent',
};

export type TextColor = keyof typeof textColorClasses;

interface AppTextProps extends TextProps {
  variant?: keyof typeof variantClasses;
  color?: TextColor;
  ref?: Ref<Text>;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  className = '',
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      className={`${variantClasses[variant]} ${textColorClasses[color]} ${className}`}
      {...textProps}
    />
  );
});
