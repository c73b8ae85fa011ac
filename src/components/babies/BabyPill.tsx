import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Avatar } from '@/components/ui/display/Avatar';
import { Icon } from '@/components/ui/display/Icon';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { getBabyAge } from '@/domain/babies/age';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { useToday } from '@/hooks/ui/useToday';
import { tintClasses } from '@/lib/theme';
import { formatShortAge } from '@/domain/babies/formatAgeSpan';
import { BabyPickerSheet } from './BabyPickerSheet';
import { STAGE_TONES } from './stageTones';

const MIN_WIDTH_WITH_AVATAR = 370;
const MIN_WIDTH_WITH_AGE = 330;

interface BabyPillProps {
  /** False leaves the room to the name. */
  showsAge?: boolean;
}

export const BabyPill = memo(function BabyPill({ showsAge = true }: BabyPillProps): ReactElement {
  const baby = useActiveBaby();
  const age = getBabyAge(baby, useToday());
  const isAvatarHidden = useIsCompactLayout(MIN_WIDTH_WITH_AVATAR);
  const isAgeHidden = useIsCompactLayout(MIN_WIDTH_WITH_AGE) || !showsAge;
  const openOverlay = useOpenOverlay();

  return (
    <Pressable
      role="button"
      aria-label={`Switch baby, now ${baby.name}`}
      onPress={() => openOverlay(<BabyPickerSheet />)}
      className={`min-h-11 shrink flex-row items-center gap-1.5 rounded-full pr-2.5 ${isAvatarHidden ? 'pl-3.5' : 'pl-1.5'} active:opacity-70 ${tintClasses[STAGE_TONES[age.stage]]}`}
    >
      {!isAvatarHidden && <Avatar name={baby.name} size="small" />}
      <View className="shrink flex-row">
        <AppText variant="control" numberOfLines={1} maxFontSizeMultiplier={1.5} className="shrink">
          {baby.name}
        </AppText>
        {!isAgeHidden && (
          <AppText variant="control" className="shrink-0">
            {' '}
            · {formatShortAge(age.actual)}
          </AppText>
        )}
      </View>
      <Icon name="chevron-down" size={16} />
    </Pressable>
  );
});
