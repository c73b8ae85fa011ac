import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/display/Badge';
import { RadioCard } from '@/components/ui/forms/RadioCard';
import { Section } from '@/components/ui/layout/Section';
import type { JoiningBaby } from '@/lib/types';

interface BabyChoiceFieldProps {
  baby: JoiningBaby;
  /** The id of the household's baby to merge into, or null to stay separate. */
  value: string | null;
  onChange: (mergeIntoBabyId: string | null) => void;
}

export function BabyChoiceField({ baby, value, onChange }: BabyChoiceFieldProps): ReactElement {
  const label = `Your ${baby.name}`;

  return (
    <Section title={label}>
      <View role="radiogroup" aria-label={label} className="gap-2.5">
        {baby.candidates.map(({ id, name, hasSameBirthDate }) => (
          <RadioCard
            key={id}
            title={`Merge with their ${name}`}
            subtitle={hasSameBirthDate ? 'Same birth date' : 'Different birth date'}
            badge={id === baby.suggestedBabyId && <Badge label="Suggested" tone="green" />}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
        <RadioCard
          title="Keep separate"
          subtitle="A twin, or another child"
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
      </View>
    </Section>
  );
}
