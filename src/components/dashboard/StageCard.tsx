import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Illustration, type PictureId } from '@/components/illustrations/Illustration';
import { AppText } from '@/components/ui/display/AppText';
import { GradientPanel } from '@/components/ui/layout/GradientPanel';
import type { BabyAge } from '@/domain/babies/age';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import type { Stage } from '@/lib/types';
import type { Dashboard } from '@/services/dashboardService';
import { formatAgeSpan } from '@/domain/babies/formatAgeSpan';
import { STAGE_NAMES } from '@/utils/labels';
import { FoodCounts } from './FoodCounts';
import { StageProgress } from './StageProgress';

const STAGE_PICTURE_IDS: Record<Stage, [PictureId, PictureId]> = {
  1: ['pear', 'sweet_potato'],
  2: ['avocado', 'carrot'],
  3: ['broccoli', 'strawberry'],
  4: ['pot_of_food', 'baguette'],
};
const NOT_READY_PICTURE_IDS: [PictureId, PictureId] = ['baby', 'baby_bottle'];

interface StageCardProps {
  age: BabyAge;
  counts: Dashboard['counts'];
}

export function StageCard({ age, counts }: StageCardProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const isReady = age.phase !== 'not_ready';
  const pictureIds = isReady ? STAGE_PICTURE_IDS[age.stage] : NOT_READY_PICTURE_IDS;

  return (
    <GradientPanel gradient="hero" className="gap-3 rounded-card p-4">
      <View className="flex-row items-center">
        <View className="flex-1">
          <AppText variant="overline" color="hero-accent">
            {isReady ? `Stage ${age.stage} · ${STAGE_NAMES[age.stage]}` : 'Not ready yet'}
          </AppText>
          <AppText variant="headline" color="on-primary">
            {formatAgeSpan(age.actual)}
          </AppText>
          {age.corrected && (
            <AppText variant="caption" color="on-primary">
              Corrected age: {formatAgeSpan(age.corrected)}
            </AppText>
          )}
          {isReady && <StageProgress stage={age.stage} progress={age.stageProgress} />}
        </View>
        {!isCompact && (
          <View className="-mr-1 flex-row">
            {pictureIds.map((pictureId) => (
              <Illustration key={pictureId} id={pictureId} size={48} />
            ))}
          </View>
        )}
      </View>
      {isReady ? (
        <FoodCounts counts={counts} />
      ) : (
        <AppText color="on-primary">
          Breast milk or formula is all the food your baby needs for now. Solids usually begin at
          about 6 months.
        </AppText>
      )}
    </GradientPanel>
  );
}
