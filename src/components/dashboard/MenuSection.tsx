import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ExtendPlanRow } from '@/components/planning/ExtendPlanRow';
import { LoggedMealRow } from '@/components/planning/LoggedMealRow';
import { formatLoggedTitle } from '@/components/planning/menuText';
import { PlannedMealRow } from '@/components/planning/PlannedMealRow';
import { ProblemNotice } from '@/components/planning/ProblemNotice';
import { StorageNotices } from '@/components/planning/StorageNotices';
import { useFillPlan } from '@/components/planning/useFillPlan';
import { Button } from '@/components/ui/buttons/Button';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import { memoByValue } from '@/components/ui/memoByValue';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { DayMenu } from '@/services/dayMenuService';
import { hasTimeOfDay } from '@/utils/dates';
import { DailyAmountsRow } from './DailyAmountsRow';
import { PlanInvitation } from './PlanInvitation';

interface MenuSectionProps {
  menu: DayMenu;
}

export const MenuSection = memoByValue(function MenuSection({
  menu,
}: MenuSectionProps): ReactElement {
  const { plan, unplannedMeals, dailyAmounts } = menu;
  const { formatTime } = useDateFormatter();
  const fillPlan = useFillPlan(useActiveBaby().id);
  const hasUnplannedMeals = unplannedMeals.length > 0;

  const action = (plan !== null || hasUnplannedMeals) && (
    <Button
      variant="link"
      className="-my-2"
      label={plan ? 'This week' : 'Plan my week'}
      isLoading={fillPlan.isRunning}
      onPress={plan ? () => router.navigate('/plan') : fillPlan.run}
    />
  );
  return (
    <Section title="On the menu" action={action}>
      <ProblemNotice problemCount={plan?.problemCount ?? 0} />
      <RowGroup>
        {plan?.meals.map((menuMeal) => (
          <PlannedMealRow key={menuMeal.meal.slot} menuMeal={menuMeal} action="log" />
        ))}
        {plan?.meals.length === 0 && <ListRow title="Nothing is planned for today" />}
        {plan && hasUnplannedMeals && (
          <ListRow
            title="Also in today’s diary"
            subtitle={unplannedMeals.map(formatLoggedTitle).join(' · ')}
            onPress={() => router.navigate('/diary')}
          />
        )}
        {plan?.isExtendable && <ExtendPlanRow />}
        {!plan &&
          unplannedMeals.map((meal) => (
            <LoggedMealRow
              key={meal.key}
              meal={meal}
              label={hasTimeOfDay(meal) ? formatTime(meal.eatenAt, meal.utcOffsetMinutes) : 'Today'}
            />
          ))}
        {!action && <PlanInvitation fillPlan={fillPlan} />}
        <DailyAmountsRow amounts={dailyAmounts} />
      </RowGroup>
      <StorageNotices notes={plan?.notes ?? []} />
    </Section>
  );
});
