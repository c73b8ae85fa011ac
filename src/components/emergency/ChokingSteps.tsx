import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import { Section } from '@/components/ui/layout/Section';
import { CHOKING_STEPS } from '@/domain/emergency/chokingSteps';
import { CPR_STEPS } from '@/domain/emergency/cprSteps';
import { AgeGroupControl, type AgeGroupControlProps } from './AgeGroupControl';
import { FirstAidStepList } from './FirstAidStepList';

/** Includes CPR, so that a parent whose child stops responding only has to scroll. */
export function ChokingSteps({ ageGroup, onAgeGroupChange }: AgeGroupControlProps): ReactElement {
  return (
    <>
      <Section title="If it’s choking">
        <AgeGroupControl ageGroup={ageGroup} onAgeGroupChange={onAgeGroupChange} />
        <FirstAidStepList steps={CHOKING_STEPS[ageGroup]} />
      </Section>
      <Notice
        tone="yellow"
        icon="hand-left"
        title="No blind finger sweeps"
        message="Take out only an object you can see. Always get a medical check afterward."
      />
      <Section title="Not responding? Start CPR">
        <FirstAidStepList steps={CPR_STEPS[ageGroup]} />
      </Section>
    </>
  );
}
