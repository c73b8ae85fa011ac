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
    icon: 'alert-circle',
    signs:
      'A weak cough, no cry, high-pitched breaths or silence. Can’t breathe properly. May turn blue: check gums, inner lips and nails.',
    response: 'An emergency. Start first aid at once.',
  },
  {
    title: 'Gagging',
    tone: 'blue',
    icon: 'eye',
    signs:
      'A strong, loud cough or retching, with breaths in between. May flush red or vomit, with watery eyes and the tongue forward.',
    response: 'A normal reflex. Stay close and let it work.',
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
