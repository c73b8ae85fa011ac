import { monthsInYear } from 'date-fns/constants';
import { Fragment, useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';
import { Card } from '@/components/ui/layout/Card';
import { createOptions } from '@/components/ui/forms/option';
import { Section } from '@/components/ui/layout/Section';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { StepList } from '@/components/ui/display/StepList';
import { useBabies } from '@/contexts/BabiesContext';
import { getBabyAge } from '@/domain/babies/age';
import type { IsoDate } from '@/utils/dates';
import { useToday } from '@/hooks/ui/useToday';
import type { Baby } from '@/lib/types';
import { FIRST_AID_STEPS, type FirstAidAgeGroup } from './firstAidSteps';

const AGE_GROUP_OPTIONS = createOptions<FirstAidAgeGroup>({
  infant: 'Under 12 months',
  child: '12 months and up',
});

/** First aid goes by actual age, never by corrected age. */
function getAgeGroup(baby: Baby | null, today: IsoDate): FirstAidAgeGroup {
  return baby && getBabyAge(baby, today).actual.months >= monthsInYear ? 'child' : 'infant';
}

export function ChokingSteps(): ReactElement {
  const { activeBaby } = useBabies();
  const today = useToday();
  const [ageGroup, setAgeGroup] = useState(() => getAgeGroup(activeBaby, today));

  const steps = FIRST_AID_STEPS[ageGroup].map(({ title, instruction }) => (
    <Fragment key={title}>
      <AppText variant="item">{title}</AppText>
      {`\n${instruction}`}
    </Fragment>
  ));

  return (
    <Section title="If it’s choking">
      <SegmentedControl
        label="Age"
        options={AGE_GROUP_OPTIONS}
        value={ageGroup}
        onChange={setAgeGroup}
      />
      <Card>
        <StepList steps={steps} />
      </Card>
    </Section>
  );
}
