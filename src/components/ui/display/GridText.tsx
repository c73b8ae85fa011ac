import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import { textColorClasses, type TextColor } from '@/components/ui/display/AppText';

const variantClasses = {
  weekday: 'font-strong text-[12px]',
  number: 'font-display text-[19px]',
};

interface GridTextProps {
  variant?: keyof typeof variantClasses;
  color: TextColor;
  children: ReactNode;
}

/** Keeps its size, because seven columns leave no room for larger text. */
export function GridText({ variant = 'weekday', color, children }: GridTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      className={`${variantClasses[variant]} ${textColorClasses[color]}`}
    >
      {children}
    </Text>
  );
}
