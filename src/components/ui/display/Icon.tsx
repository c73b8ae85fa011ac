import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/**
 * Decorative: the enclosing control or the adjacent text carries the accessible name. A screen has
 * dozens, so this is a bare Text, without the two components that <Ionicons> wraps it in.
 */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      cssInterop={false}
      style={[styles.glyph, { fontSize: size, color: colors[color] }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});
