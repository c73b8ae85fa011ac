import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});
