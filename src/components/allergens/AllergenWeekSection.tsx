import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AllergenIllustration } from '@/components/illustrations/AllergenIllustration';
import { AppText } from '@/components/ui/display/AppText';
import { Card } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import { memoByValue } from '@/components/ui/memoByValue';
import type { AllergenDays } from '@/domain/planning/allergenDays';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { openAllergenStep } from '@/lib/navigation';
import { getAllergenLabel } from '@/utils/labels';
import { AllergenDayDots, DayDot } from './AllergenDayDots';
import { AllergenDaysLegend } from './AllergenDaysLegend';
import { formatAllergenDays } from './allergenDaysText';

const COLUMN_COUNT = 5;
const MIN_FIVE_COLUMN_WIDTH = 350;

interface AllergenWeekSectionProps {
  allergenDays: AllergenDays[];
  /** Shown beside the legend. */
  note?: string;
}

export const AllergenWeekSection = memoByValue(function AllergenWeekSection({
  allergenDays,
  note,
}: AllergenWeekSectionProps): ReactNode {
  const narrowWidthClass = useIsCompactLayout() ? 'w-1/2' : 'w-1/4';
  const widthClass = useIsCompactLayout(MIN_FIVE_COLUMN_WIDTH) ? narrowWidthClass : 'w-1/5';
  const justifyClass = allergenDays.length > COLUMN_COUNT ? 'justify-start' : 'justify-around';

  if (allergenDays.length === 0) return null;
  return (
    <Section title="Allergens this week">
      <Card padding="small" className="gap-3">
        <View className={`flex-row flex-wrap gap-y-3 ${justifyClass}`}>
          {allergenDays.map((days) => (
            <Pressable
              key={days.allergenId}
              role="button"
              aria-label={`${getAllergenLabel(days.allergenId)}: ${formatAllergenDays(days)}`}
              onPress={() => openAllergenStep(days.allergenId)}
              className={`items-center gap-1 active:opacity-60 ${widthClass}`}
            >
              <AllergenIllustration allergenId={days.allergenId} size={34} />
              <AppText variant="captionStrong">{getAllergenLabel(days.allergenId)}</AppText>
              <View className="min-h-2 w-[36px] items-center justify-center">
                {days.eatenDates.length + days.plannedDates.length > 0 ? (
                  <AllergenDayDots days={days} />
                ) : (
                  <DayDot type="none" />
                )}
              </View>
            </Pressable>
          ))}
        </View>
        <AllergenDaysLegend allergenDays={allergenDays} note={note} />
      </Card>
    </Section>
  );
});
