import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tintClasses, type Tone } from '@/lib/theme';

const sizeClasses = {
  small: 'h-10 w-10 rounded-[12px]',
  medium: 'h-[52px] w-[52px] rounded-button',
  large: 'h-16 w-16 rounded-card',
  hero: 'h-28 w-28 rounded-full',
};

interface TileProps {
  tone: Tone;
  size?: keyof typeof sizeClasses;
  children: ReactNode;
}

/** A tinted background for a picture or an icon. */
export function Tile({ tone, size = 'medium', children }: TileProps): ReactElement {
  return (
    <View className={`items-center justify-center ${sizeClasses[size]} ${tintClasses[tone]}`}>
      {children}
    </View>
  );
}
