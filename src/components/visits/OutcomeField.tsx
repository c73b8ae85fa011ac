import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AllergenIllustration } from '@/components/illustrations/AllergenIllustration';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { AppText } from '@/components/ui/display/AppText';
import { Tile } from '@/components/ui/display/Tile';
import { Chip } from '@/components/ui/forms/Chip';
import { createOptions } from '@/components/ui/forms/option';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { Card } from '@/components/ui/layout/Card';
import { wasEverIntroduced } from '@/domain/allergens/allergenState';
import { getFood } from '@/domain/foods/catalog';
import { getAllergenStatus, type FeedingProfile } from '@/domain/foods/feedingProfile';
import { isMultiSpeciesAllergen } from '@/domain/foods/foodSources';
import { getOutcomeName, VISIT_ANSWER_LABELS } from '@/domain/visits/visitOutcomes';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { VisitOutcome } from '@/lib/types';
import { VISIT_ANSWER_STYLES } from './visitStyles';
import { formatOutcomeEffect, formatVisitReaction } from './visitText';

/** In a narrower window, the full labels do not fit one row. */
const MIN_FULL_LABEL_WIDTH = 360;
const SHORT_ANSWER_LABELS = { ...VISIT_ANSWER_LABELS, allergy: 'Allergy' };

interface OutcomeFieldProps {
  outcome: VisitOutcome;
  /** The profile as saving would leave it. */
  preview: FeedingProfile;
  onChange: (outcome: VisitOutcome) => void;
}

export function OutcomeField({ outcome, preview, onChange }: OutcomeFieldProps): ReactElement {
  const { catalog } = preview;
  const dateFormatter = useDateFormatter();
  const isNarrow = useWindowDimensions().width < MIN_FULL_LABEL_WIDTH;
  const isAllergen = outcome.type === 'allergen';
  const name = getOutcomeName(catalog, outcome);
  const title =
    isAllergen && isMultiSpeciesAllergen(outcome.allergenId) ? `${name}, as a group` : name;
  const effect = formatOutcomeEffect(outcome, preview);
  const canBeAlreadyEaten =
    isAllergen &&
    outcome.answer === 'cleared' &&
    wasEverIntroduced(getAllergenStatus(preview, outcome.allergenId));

  return (
    <Card padding="small" className="gap-2.5">
      <View className="flex-row gap-3">
        <Tile tone={VISIT_ANSWER_STYLES[outcome.answer].tone} size="small">
          {isAllergen ? (
            <AllergenIllustration allergenId={outcome.allergenId} size={30} />
          ) : (
            <FoodIllustration food={getFood(catalog, outcome.foodId)} size={30} />
          )}
        </Tile>
        <View className="flex-1 gap-0.5">
          <AppText variant="item">{title}</AppText>
          {outcome.reactions.map((reaction) => (
            <AppText key={reaction.logId} variant="caption" color="muted">
              {formatVisitReaction(reaction, catalog, dateFormatter)}
            </AppText>
          ))}
          {outcome.reactions.length === 0 && (
            <AppText variant="caption" color="muted">
              Taking a break. Answer only if it came up.
            </AppText>
          )}
        </View>
      </View>
      <SegmentedControl
        label={name}
        options={createOptions(isNarrow ? SHORT_ANSWER_LABELS : VISIT_ANSWER_LABELS)}
        value={outcome.answer}
        onChange={(answer) => onChange({ ...outcome, answer })}
      />
      {canBeAlreadyEaten && (
        <View className="flex-row">
          <Chip
            role="checkbox"
            label="Already eaten, no need to start over"
            isSelected={outcome.isAlreadyEaten}
            onPress={() => onChange({ ...outcome, isAlreadyEaten: !outcome.isAlreadyEaten })}
          />
        </View>
      )}
      {effect !== null && <AppText variant="captionStrong">{effect}</AppText>}
    </Card>
  );
}
