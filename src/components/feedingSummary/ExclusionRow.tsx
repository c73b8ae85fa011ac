import type { ReactElement } from 'react';
import { VERDICT_STYLES } from '@/components/foods/verdictStyles';
import { AllergenIllustration } from '@/components/illustrations/AllergenIllustration';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { Badge, type BadgeProps } from '@/components/ui/display/Badge';
import { Tile } from '@/components/ui/display/Tile';
import { ListRow } from '@/components/ui/layout/ListRow';
import {
  formatContainingFoods,
  type DetailedExclusion,
} from '@/domain/feedingSummary/containingFoods';
import type { ExclusionCause } from '@/domain/feedingSummary/exclusions';
import { AVOID_REASON_LABELS } from '@/domain/foods/avoidance';
import { getSymptomLabel } from '@/domain/reactions/symptoms';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { openAllergenStep, openFoodDetail } from '@/lib/navigation';
import type { FoodLog } from '@/lib/types';
import { getLogDate } from '@/utils/dates';
import type { DateFormatter } from '@/utils/formatDate';
import { REACTION_LABELS } from '@/utils/labels';

const MAX_NAMED_FOOD_COUNT = 4;
const MIN_TRAILING_BADGE_WIDTH = 350;

const CAUSE_BADGES: Record<ExclusionCause, BadgeProps> = {
  allergy: { ...VERDICT_STYLES.dont_give, label: AVOID_REASON_LABELS.allergy },
  fpies: { ...VERDICT_STYLES.dont_give, label: AVOID_REASON_LABELS.fpies },
  intolerance: { ...VERDICT_STYLES.dont_give, label: AVOID_REASON_LABELS.intolerance },
  family_choice: { tone: 'gray', label: AVOID_REASON_LABELS.family_choice },
  avoided: { ...VERDICT_STYLES.dont_give, label: 'Avoided' },
  paused: { tone: 'yellow', icon: 'pause-circle', label: 'Paused' },
  doctor_check: { ...VERDICT_STYLES.ask_doctor, label: 'Ask doctor' },
};

function formatReaction(log: FoodLog, { formatDate }: DateFormatter): string {
  const [symptomId, ...otherSymptomIds] = log.symptoms;
  const description =
    symptomId && otherSymptomIds.length === 0
      ? getSymptomLabel(symptomId)
      : `${REACTION_LABELS[log.reaction]} reaction`;
  return `${description} on ${formatDate(getLogDate(log), 'monthDay')}`;
}

interface ExclusionRowProps {
  exclusion: DetailedExclusion;
}

export function ExclusionRow({ exclusion }: ExclusionRowProps): ReactElement {
  const { subject, name, cause, reactionLog } = exclusion;
  const dateFormatter = useDateFormatter();
  const isCompact = useIsCompactLayout(MIN_TRAILING_BADGE_WIDTH);
  const badge = <Badge {...CAUSE_BADGES[cause]} />;
  const details = [
    reactionLog && formatReaction(reactionLog, dateFormatter),
    formatContainingFoods(exclusion, MAX_NAMED_FOOD_COUNT),
  ].filter((detail) => detail !== null);

  return (
    <ListRow
      title={name}
      subtitle={details.join('\n') || undefined}
      leading={
        <Tile tone={CAUSE_BADGES[cause].tone} size="small">
          {subject.type === 'allergen' ? (
            <AllergenIllustration allergenId={subject.id} size={30} />
          ) : (
            <FoodIllustration food={subject.food} size={30} />
          )}
        </Tile>
      }
      badge={isCompact && badge}
      trailing={isCompact ? null : badge}
      onPress={() =>
        subject.type === 'allergen' ? openAllergenStep(subject.id) : openFoodDetail(subject.id)
      }
    />
  );
}
