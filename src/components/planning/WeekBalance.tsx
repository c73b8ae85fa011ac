import type { ReactElement } from 'react';
import { AllergenTile } from '@/components/allergens/AllergenTile';
import { AllergenWeekSection } from '@/components/allergens/AllergenWeekSection';
import { formatCaution } from '@/components/allergens/allergenText';
import { Notice } from '@/components/ui/feedback/Notice';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import type { TimelineEntry } from '@/domain/allergens/allergenTimeline';
import { formatShortfall } from '@/domain/planning/planText';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { openAllergenStep } from '@/lib/navigation';
import type { PlannedWeek } from '@/services/planService';

interface WeekBalanceProps {
  week: PlannedWeek;
  nextAllergen: TimelineEntry | null;
}

/** What the week covers and what it lacks, and the allergen that could join it. */
export function WeekBalance({ week, nextAllergen }: WeekBalanceProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const hasDailyIron = week.days.every(({ isIronRich }) => isIronRich);
  const shortfallTexts = week.shortfalls.map((shortfall) =>
    formatShortfall(shortfall, (date) => formatDate(date, 'weekday')),
  );

  return (
    <>
      <AllergenWeekSection
        allergenDays={week.allergenDays}
        note={hasDailyIron ? 'Iron-rich food every day' : undefined}
      />
      {shortfallTexts.length > 0 && (
        <Notice
          tone="blue"
          icon="information-circle"
          title="Good to know"
          message={shortfallTexts.join('\n')}
        />
      )}
      {nextAllergen && (
        <RowGroup>
          <ListRow
            title={`Next allergen: ${nextAllergen.allergen.name.toLowerCase()}`}
            subtitle={formatCaution(nextAllergen) ?? 'Start it when you’re ready, then plan again'}
            leading={<AllergenTile entry={nextAllergen} />}
            onPress={() => openAllergenStep(nextAllergen.allergenId)}
          />
        </RowGroup>
      )}
    </>
  );
}
