import type { ReactElement } from 'react';
import { createOptions } from '@/components/ui/forms/option';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import type { FirstAidAgeGroup } from '@/domain/emergency/firstAidSteps';

const AGE_GROUP_OPTIONS = createOptions<FirstAidAgeGroup>({
  infant: 'Under 12 months',
  child: '12 months and up',
});

export interface AgeGroupControlProps {
  ageGroup: FirstAidAgeGroup;
  onAgeGroupChange: (ageGroup: FirstAidAgeGroup) => void;
}

export function AgeGroupControl({
  ageGroup,
  onAgeGroupChange,
}: AgeGroupControlProps): ReactElement {
  return (
    <SegmentedControl
      label="Age"
      options={AGE_GROUP_OPTIONS}
      value={ageGroup}
      onChange={onAgeGroupChange}
    />
  );
}
