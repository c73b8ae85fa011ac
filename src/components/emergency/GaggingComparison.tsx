import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Columns } from '@/components/ui/layout/Columns';
import { Icon } from '@/components/ui/display/Icon';
import { tintClasses } from '@/lib/theme';

const CONDITIONS = [
  {
    title: 'Choking',
    tone: 'red',
    icon: 'volume-mute',
    signs:
      'Silent, or a cough with no sound. Can’t breathe properly. May turn blue: check gums, inner lips and nails.',
    response: 'An emergency. Start first aid at once.',
  },
  {
    title: 'Gagging',
    tone: 'blue',
    icon: 'volume-high',
    signs:
      'Noisy, and a normal reflex. May flush red, retch or vomit, with watery eyes and the tongue forward.',
    response: 'Stay close, and let a loud cough work.',
  },
] as const;

export function GaggingComparison(): ReactElement {
  return (
    <Columns>
      {CONDITIONS.map(({ title, tone, icon, signs, response }) => (
        <View key={title} className={`grow gap-1.5 rounded-card p-3.5 ${tintClasses[tone]}`}>
          <View className="flex-row items-center gap-1.5">
            <Icon name={icon} color={tone} />
            <AppText role="heading" variant="item" color={tone}>
              {title}
            </AppText>
          </View>
          <AppText variant="caption" className="grow">
            {signs}
          </AppText>
          <AppText variant="captionStrong" color={tone}>
            {response}
          </AppText>
        </View>
      ))}
    </Columns>
  );
}
