import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import { hasExclusion, type FeedingWarning } from '@/domain/foods/warnings';
import { formatAllergenList } from '@/utils/formatText';
import { formatAgeRestriction } from './foodText';
import { WARNING_STYLES } from './warningStyles';

function formatWarning(warning: FeedingWarning, babyName: string): string {
  if (warning.type === 'age') return formatAgeRestriction(warning);
  if (warning.type === 'allergen') {
    const allergenName = formatAllergenList([warning.allergenId]);
    const allergenMessages = {
      avoided: `${babyName} has a known allergy to ${allergenName}.`,
      paused: `The allergen timeline has ${allergenName} on pause.`,
      doctor_check: `${babyName} had a mild reaction after a food with ${allergenName}.`,
    };
    return allergenMessages[warning.reason];
  }
  const foodName = warning.food.name.toLowerCase();
  const foodMessages = {
    avoided: `Your family chose to avoid ${foodName}.`,
    paused: `${babyName} had a reaction after ${foodName}. Talk to your doctor first.`,
    doctor_check: `${babyName} had a mild reaction after ${foodName}.`,
    unknown_allergens: `This phone doesn’t have the allergens of ${foodName} yet.`,
  };
  return foodMessages[warning.reason];
}

interface FeedingWarningsProps {
  /** Most serious first. */
  warnings: FeedingWarning[];
  babyName: string;
  /** Names the food where several are on screen. */
  subject?: string;
  /** Actions shown under the message. */
  children?: ReactNode;
}

export function FeedingWarnings({
  warnings,
  babyName,
  subject,
  children,
}: FeedingWarningsProps): ReactNode {
  const [mainWarning] = warnings;
  if (!mainWarning) return null;

  const { tone, icon, label } = WARNING_STYLES[mainWarning.reason];
  const isBabyNamed = hasExclusion(warnings) || mainWarning.type === 'age';
  const title = isBabyNamed ? `${label} for ${babyName}` : label;

  return (
    <Notice
      tone={tone}
      icon={icon}
      title={subject ? `${subject} · ${title}` : title}
      message={warnings.map((warning) => formatWarning(warning, babyName)).join(' ')}
    >
      {children}
    </Notice>
  );
}
