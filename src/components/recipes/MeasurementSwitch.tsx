import type { ReactElement } from 'react';
import { createOptions } from '@/components/ui/forms/option';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { useMeasurementSystem } from '@/hooks/recipes/useMeasurementSystem';

const OPTIONS = createOptions({ us: 'US measures', metric: 'Metric measures' });

export function MeasurementSwitch(): ReactElement {
  const [system, setSystem] = useMeasurementSystem();
  return (
    <SegmentedControl label="Measures" options={OPTIONS} value={system} onChange={setSystem} />
  );
}
