import type { ReactElement } from 'react';
import { createOptions } from '@/components/ui/forms/option';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { getCommonValue, listAmountOptions, listAmountTargets } from '@/domain/logging/foodValues';
import type { FoodValues } from '@/domain/logging/recordedValues';
import { AMOUNT_LABELS, TEXTURE_LABELS } from '@/utils/labels';

interface ServingControlsProps {
  /** Of one food, or of each food of the meal. A control selects nothing where they differ. */
  foodValues: FoodValues[];
  /** Names the food for screen readers. */
  labelPrefix?: string;
  onChange: (changes: Partial<FoodValues>) => void;
}

export function ServingControls({
  foodValues,
  labelPrefix = '',
  onChange,
}: ServingControlsProps): ReactElement {
  const amounts = listAmountOptions(foodValues);

  return (
    <>
      <SegmentedControl
        label={`${labelPrefix}Texture`}
        options={createOptions(TEXTURE_LABELS)}
        value={getCommonValue(foodValues, 'form')}
        onChange={(texture) => onChange({ form: texture })}
      />
      <SegmentedControl
        label={`${labelPrefix}Amount`}
        options={amounts.map((value) => ({ value, label: AMOUNT_LABELS[value] }))}
        value={getCommonValue(listAmountTargets(foodValues), 'amount')}
        onChange={(amount) => onChange({ amount })}
      />
    </>
  );
}
