import type { ReactElement } from 'react';
import { AllergenIllustration } from '@/components/illustrations/AllergenIllustration';
import { Illustration } from '@/components/illustrations/Illustration';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Notice } from '@/components/ui/feedback/Notice';
import { Section } from '@/components/ui/layout/Section';
import { ALLERGEN_IDS } from '@/domain/allergens/allergenState';
import type { DiaryWeek } from '@/domain/diary/diary';
import { formatCount } from '@/utils/formatText';
import { ALLERGEN_LABELS } from '@/utils/labels';
import { VarietyList } from './VarietyList';
import { WeekGrid, type WeekGridRow } from './WeekGrid';

const ALLERGEN_ROWS: WeekGridRow[] = ALLERGEN_IDS.map((allergenId) => ({
  label: ALLERGEN_LABELS[allergenId],
  picture: <AllergenIllustration allergenId={allergenId} size={24} />,
  isEatenOn: (day) => day.allergenIds.includes(allergenId),
}));

interface WeekSummaryProps {
  week: DiaryWeek;
}

export function WeekSummary({ week }: WeekSummaryProps): ReactElement {
  const ironRow: WeekGridRow = {
    label: formatCount(week.ironRichDayCount, 'day'),
    picture: <Illustration id="kidney_beans" size={24} />,
    isEatenOn: (day) => day.isIronRich,
  };

  if (week.days.every((day) => day.meals.length === 0)) {
    return (
      <EmptyState
        pictureId="rainbow"
        tone="blue"
        title="Nothing logged this week"
        message="Once there’s a meal, you’ll see the week’s variety, iron and allergens here."
      />
    );
  }
  return (
    <>
      <Section title="Variety">
        <VarietyList variety={week.variety} />
      </Section>
      <Section title="Iron-rich days">
        <WeekGrid days={week.days} rows={[ironRow]} />
      </Section>
      <Section title="Allergens eaten">
        <WeekGrid days={week.days} rows={ALLERGEN_ROWS} />
        {week.days.some((day) => day.hasUnknownFood) && (
          <Notice
            tone="yellow"
            icon="help-circle"
            message="One of this week’s foods isn’t on this phone yet, so its allergens are missing here."
          />
        )}
      </Section>
    </>
  );
}
