import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { tintClasses, type Tone } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-control px-2.5 py-1 ${tintClasses[tone]}`}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="captionStrong" color={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
});
