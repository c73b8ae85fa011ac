import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tintClasses, type Tone } from '@/lib/theme';
import { AppText } from '@/components/ui/display/AppText';
import { Icon, type IconName } from '@/components/ui/display/Icon';

const edgeClasses: Record<Tone, string> = {
  coral: 'bg-coral',
  green: 'bg-green',
  blue: 'bg-blue',
  yellow: 'bg-yellow',
  purple: 'bg-purple',
  red: 'bg-red',
  gray: 'bg-gray',
};

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  /** Actions shown under the message. */
  children?: ReactNode;
}

export function Notice({ tone, message, title, icon, children }: NoticeProps): ReactElement {
  return (
    <View className={`flex-row overflow-hidden rounded-control ${tintClasses[tone]}`}>
      <View className={`w-1 ${edgeClasses[tone]}`} />
      <View className="flex-1 flex-row gap-2.5 p-3">
        {icon && <Icon name={icon} color={tone} />}
        <View className="flex-1 gap-0.5">
          {title !== undefined && (
            <AppText variant="label" color={tone}>
              {title}
            </AppText>
          )}
          <AppText color={tone}>{message}</AppText>
          {children}
        </View>
      </View>
    </View>
  );
}
