import type { ReactElement } from 'react';
import { VERDICT_STYLES } from '@/components/foods/verdictStyles';
import { AppText } from '@/components/ui/display/AppText';
import { Notice } from '@/components/ui/feedback/Notice';
import { Section } from '@/components/ui/layout/Section';
import { listNamesOutsideDiet } from '@/domain/foods/diets';
import type { FeedingOverview } from '@/services/feedingSummaryService';
import { formatList } from '@/utils/formatText';
import { DIET_LABELS, getLabel } from '@/utils/labels';
import { ExclusionList } from './ExclusionList';

interface DontGiveSectionProps {
  overview: FeedingOverview;
}

export function DontGiveSection({ overview }: DontGiveSectionProps): ReactElement {
  const { exclusions, stapleDrinkNotes } = overview;
  const { baby, age } = overview.profile;

  return (
    <Section title="Don’t give">
      {age.phase === 'not_ready' && (
        <Notice
          {...VERDICT_STYLES.too_early}
          title="No solid food yet"
          message={`${baby.name} has only breast milk or the usual formula.`}
        />
      )}
      {exclusions.length > 0 ? (
        <ExclusionList exclusions={exclusions} />
      ) : (
        <AppText variant="caption" color="muted" className="-mt-1">
          No allergy, pause or avoided food is recorded.
        </AppText>
      )}
      {stapleDrinkNotes.map((note) => (
        <Notice key={note} {...VERDICT_STYLES.ask_doctor} message={note} />
      ))}
      {baby.diet !== 'omnivore' && (
        <Notice
          {...VERDICT_STYLES.not_in_diet}
          message={`${getLabel(DIET_LABELS, baby.diet)} diet: leave out ${formatList(listNamesOutsideDiet(baby.diet))}.`}
        />
      )}
    </Section>
  );
}
