import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Avatar } from '@/components/ui/display/Avatar';
import { GradientPanel } from '@/components/ui/layout/GradientPanel';
import { Icon } from '@/components/ui/display/Icon';
import { getBabyAge } from '@/domain/babies/age';
import { useToday } from '@/hooks/ui/useToday';
import type { Baby } from '@/lib/types';
import { formatAgeSpan } from '@/domain/babies/formatAgeSpan';
import { formatAllergenList } from '@/utils/formatText';
import { STAGE_TONES } from './stageTones';

interface BabyPickerCardProps {
  baby: Baby;
  isSelected: boolean;
  onPress: () => void;
}

export function BabyPickerCard({ baby, isSelected, onPress }: BabyPickerCardProps): ReactElement {
  const age = getBabyAge(baby, useToday());

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="active:opacity-70"
    >
      <GradientPanel
        gradient={STAGE_TONES[age.stage]}
        className="flex-row items-center gap-3 rounded-card p-3"
      >
        <Avatar name={baby.name} size="large" />
        <View className="flex-1">
          <AppText variant="section">{baby.name}</AppText>
          <AppText variant="caption">{formatAgeSpan(age.actual)}</AppText>
          {baby.knownAllergenIds.length > 0 && (
            <AppText variant="captionStrong">
              Avoids {formatAllergenList(baby.knownAllergenIds)}
            </AppText>
          )}
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'link' : 'muted'}
        />
      </GradientPanel>
    </Pressable>
  );
}
