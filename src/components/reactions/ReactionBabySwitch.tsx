import type { ReactNode } from 'react';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import { Section } from '@/components/ui/layout/Section';
import { useActiveBaby, useBabies } from '@/contexts/BabiesContext';
import { useBabyActions } from '@/hooks/babies/useBabyActions';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';

/** Changes the active baby, whose recent meals can be identical to a twin's. */
export function ReactionBabySwitch(): ReactNode {
  const options = useBabies().babies.map(({ id, name }) => ({ value: id, label: name }));
  const activeBaby = useActiveBaby();
  const { selectBaby } = useBabyActions();
  const switchBaby = useAsyncAction(selectBaby);

  if (options.length < 2) return null;
  return (
    <Section title="Who reacted?">
      <RadioChips
        label="Who reacted?"
        options={options}
        value={activeBaby.id}
        onChange={switchBaby.run}
      />
    </Section>
  );
}
