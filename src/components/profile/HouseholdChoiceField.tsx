import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DELETION_TEXT } from '@shared/deletionText';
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

export function HouseholdChoiceField({
  successors,
  value,
  onChange,
}: HouseholdChoiceFieldProps): ReactElement {
  const successorUserId = value && 'successorUserId' in value ? value.successorUserId : null;

  return (
    <Section title={DELETION_TEXT.choiceLabel}>
      <View role="radiogroup" aria-label={DELETION_TEXT.choiceLabel} className="gap-2.5">
        {successors.map((member) => (
          <RadioCard
            key={member.userId}
            title={`Hand it over to ${formatMemberName(member)}`}
            subtitle={DELETION_TEXT.handOverDetail}
            isSelected={member.userId === successorUserId}
            onPress={() => onChange({ successorUserId: member.userId })}
          />
        ))}
        <RadioCard
          title={DELETION_TEXT.deleteHouseholdTitle}
          subtitle={DELETION_TEXT.deleteHouseholdDetail}
          isSelected={value !== undefined && 'deleteHousehold' in value}
          onPress={() => onChange({ deleteHousehold: true })}
        />
      </View>
    </Section>
  );
}
