import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { GradientPanel } from '@/components/ui/layout/GradientPanel';
import { memoByValue } from '@/components/ui/memoByValue';
import type { BabyAge } from '@/domain/babies/age';
import { formatAgeSpan } from '@/domain/babies/formatAgeSpan';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import type { Dashboard } from '@/services/dashboardService';
import { STAGE_NAMES } from '@/utils/labels';
import { FoodCounts } from './FoodCounts';

interface StageCardProps {
  age: BabyAge;
  counts: Dashboard['counts'];
}

export const StageCard = memoByValue(function StageCard({
  age,
  counts,
}: StageCardProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const isReady = age.phase !== 'not_ready';

  return (
    <GradientPanel
      gradient="hero"
      className="flex-row flex-wrap items-center gap-y-1 rounded-card py-3 pl-4 pr-2"
    >
      <View className="shrink grow-[100]">
        <AppText variant="captionStrong" color="hero-accent">
          {isReady ? `Stage ${age.stage} · ${STAGE_NAMES[age.stage]}` : 'Not ready yet'}
        </AppText>
        <AppText variant="section" color="on-primary">
          {formatAgeSpan(age.actual)}
        </AppText>
        {age.corrected && (
          <AppText
            variant="caption"
            color="on-primary"
            className={isCompact ? 'max-w-full' : 'max-w-44'}
          >
            Corrected age: {formatAgeSpan(age.corrected)}
          </AppText>
        )}
      </View>
      {isReady ? (
        <FoodCounts counts={counts} />
      ) : (
        <AppText color="on-primary" className="w-full pr-2">
          Breast milk or formula is all the food your baby needs for now. Solids usually begin at
          about 6 months.
        </AppText>
      )}
    </GradientPanel>
  );
});
