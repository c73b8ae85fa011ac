import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { EMERGENCY_SIGNS } from '@/domain/emergency/emergencySigns';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';

export function EmergencySigns(): ReactElement {
  const isCompact = useIsCompactLayout();

  return (
    <View className="gap-2.5">
      <AppText role="heading" variant={isCompact ? 'section' : 'headline'} color="heading">
        Call emergency services now if you see
      </AppText>
      <RowGroup>
        {EMERGENCY_SIGNS.main.map((sign) => (
          <View key={sign} className="flex-row items-center gap-2.5 py-2">
            <Icon name="warning" color="red" />
            <AppText variant="item" className="flex-1">
              {sign}
            </AppText>
          </View>
        ))}
        <AppText variant="caption" className="pb-3 pt-2">
          Also for {EMERGENCY_SIGNS.other}, or{' '}
          <AppText variant="captionStrong">{EMERGENCY_SIGNS.combination}</AppText>, like hives with
          vomiting.
        </AppText>
      </RowGroup>
    </View>
  );
}
