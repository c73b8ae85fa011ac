import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

const sizeClasses = {
  small: { circle: 'h-8 w-8', text: 'text-[15px]' },
  medium: { circle: 'h-10 w-10', text: 'text-[18px]' },
  large: { circle: 'h-16 w-16', text: 'text-[28px]' },
};

interface AvatarProps {
  name: string;
  size?: keyof typeof sizeClasses;
}

export function Avatar({ name, size = 'medium' }: AvatarProps): ReactElement {
  const [initial = ''] = Array.from(name);
  const classes = sizeClasses[size];

  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-primary ${classes.circle}`}
    >
      <Text allowFontScaling={false} className={`font-display text-on-primary ${classes.text}`}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
