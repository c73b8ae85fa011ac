import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';

const DIAMETER = 84;
const STROKE_WIDTH = 7;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface ProgressRingProps {
  count: number;
  total: number;
}

export function ProgressRing({ count, total }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const text = `${count} of ${total}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`${text} allergens introduced`}
      className="items-center justify-center"
    >
      <Svg width={DIAMETER} height={DIAMETER}>
        <Circle {...CIRCLE_PROPS} stroke={colors.surface} />
        {count > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.blue}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * count) / total, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Text allowFontScaling={false} className="absolute font-display text-[18px] text-text">
        {text}
      </Text>
    </View>
  );
}
