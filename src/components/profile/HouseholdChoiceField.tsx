import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadioCard } from '@/components/ui/forms/RadioCard';
import { Section } from '@/components/ui/layout/Section';
import type { Member } from '@/lib/types';
import type { HouseholdChoice } from '@/services/sessionService';
import { formatMemberName } from '@/utils/formatMember';

interface HouseholdChoiceFieldProps {
  successors: Member[];
  value: HouseholdChoice | undefined;
  onChange: (choice: HouseholdChoice) => void;
}

const LABEL = 'What happens to your family?';

export function HouseholdChoiceField({
  successors,
  value,
  onChange,
}: HouseholdChoiceFieldProps): ReactElement {
  const successorUserId = value && 'successorUserId' in value ? value.successorUserId : null;

  return (
    <Section title={LABEL}>
      <View role="radiogroup" aria-label={LABEL} className="gap-2.5">
        {successors.map((member) => (
          <RadioCard
            key={member.userId}
            title={`Hand it over to ${formatMemberName(member)}`}
            subtitle="They become the owner and keep every baby and log."
            isSelected={member.userId === successorUserId}
            onPress={() => onChange({ successorUserId: member.userId })}
          />
        ))}
        <RadioCard
          title="Delete it for everyone"
          subtitle="Every baby, log and reaction is erased, on all phones."
          isSelected={value !== undefined && 'deleteHousehold' in value}
          onPress={() => onChange({ deleteHousehold: true })}
        />
      </View>
    </Section>
  );
}
