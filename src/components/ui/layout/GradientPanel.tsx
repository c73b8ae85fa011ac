import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { GradientName } from '@/lib/theme';

interface GradientPanelProps extends ViewProps {
  gradient: GradientName;
}

export function GradientPanel({
  gradient,
  className = '',
  children,
  ...viewProps
}: GradientPanelProps): ReactElement {
  const { gradients } = useTheme();

  return (
    <View className={`overflow-hidden ${className}`} {...viewProps}>
      <LinearGradient
        colors={gradients[gradient]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
