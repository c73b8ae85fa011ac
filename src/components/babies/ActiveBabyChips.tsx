import type { ReactNode } from 'react';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import { Section } from '@/components/ui/layout/Section';
import { useActiveBaby, useBabies } from '@/contexts/BabiesContext';
import { useBabyActions } from '@/hooks/babies/useBabyActions';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';

interface ActiveBabyChipsProps {
  label: string;
  showsLabel?: boolean;
}

/** Changes the active baby on a screen whose content can be identical to a twin's. */
export function ActiveBabyChips({ label, showsLabel = false }: ActiveBabyChipsProps): ReactNode {
  const options = useBabies().babies.map(({ id, name }) => ({ value: id, label: name }));
  const activeBaby = useActiveBaby();
  const { selectBaby } = useBabyActions();
  const switchBaby = useAsyncAction(selectBaby);

  if (options.length < 2) return null;
  const chips = (
    <RadioChips label={label} options={options} value={activeBaby.id} onChange={switchBaby.run} />
  );
  return showsLabel ? <Section title={label}>{chips}</Section> : chips;
}
