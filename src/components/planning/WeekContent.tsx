import { useState, type ReactElement } from 'react';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { Icon } from '@/components/ui/display/Icon';
import { DayStrip, type StripDay } from '@/components/ui/forms/DayStrip';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import type { PlanDay } from '@/domain/planning/weekView';
import type { PlannedWeek, PlanOverview } from '@/services/planService';
import type { IsoDate } from '@/utils/dates';
import { formatCount } from '@/utils/formatText';
import { DaySection } from './DaySection';
import { ExtendPlanRow } from './ExtendPlanRow';
import { PlanPrompt } from './PlanPrompt';
import { ProblemNotice } from './ProblemNotice';
import { StorageNotices } from './StorageNotices';
import { WeekActions } from './WeekActions';
import { WeekBalance } from './WeekBalance';

const INDICATOR_SIZE = 24;

function createStripDay({ date, meals, leadFood }: PlanDay, isSelected: boolean): StripDay {
  const description = formatCount(meals.length, 'meal');
  if (meals.some(({ problem }) => problem)) {
    const color = isSelected ? 'on-primary' : 'yellow';
    const indicator = <Icon name="alert-circle" size={INDICATOR_SIZE} color={color} />;
    return { date, description: `${description}, needs a change`, indicator };
  }
  const indicator = leadFood && <FoodIllustration food={leadFood} size={INDICATOR_SIZE} />;
  return { date, description, indicator };
}

interface WeekContentProps {
  overview: PlanOverview;
  week: PlannedWeek;
}

export function WeekContent({ overview, week }: WeekContentProps): ReactElement {
  const { context, precondition, nextAllergen } = overview;
  // Null follows today past midnight.
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const selectedDate = chosenDate && week.dates.includes(chosenDate) ? chosenDate : context.today;
  const day = week.days.find(({ date }) => date === selectedDate);
  const hasEmptySlots = week.shortfalls.some(({ type }) => type === 'empty_slots');

  return (
    <>
      <DayStrip
        days={week.days.map((other) => createStripDay(other, other === day))}
        selectedDate={selectedDate}
        onSelectDate={setChosenDate}
      />
      <ProblemNotice problemCount={week.problemCount} />
      {day && <DaySection day={day} isPast={day.date < context.today} />}
      <StorageNotices notes={day?.notes ?? []} />
      {precondition && <PlanPrompt precondition={precondition} />}
      {!precondition && (week.isExtendable || hasEmptySlots) && (
        <RowGroup>
          <ExtendPlanRow />
        </RowGroup>
      )}
      <WeekBalance week={week} nextAllergen={nextAllergen} />
      <WeekActions context={context} week={week} />
    </>
  );
}
