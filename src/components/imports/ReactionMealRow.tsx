import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FoodTile } from '@/components/foods/FoodTile';
import { ReactionBadge } from '@/components/reactions/ReactionBadge';
import { formatSymptoms } from '@/components/reactions/reactionText';
import { AppText } from '@/components/ui/display/AppText';
import { createOptions } from '@/components/ui/forms/option';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import { ListRow } from '@/components/ui/layout/ListRow';
import { getChosenFood, type ImportChoices } from '@/domain/imports/importedLogs';
import type { ImportMeal } from '@/domain/imports/importPreview';
import { joinNotes } from '@/domain/logging/notes';
import { readReaction } from '@/domain/reactions/reactionRecord';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { Reaction } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { formatList } from '@/utils/formatText';
import { REACTION_LABELS } from '@/utils/labels';

interface ReactionMealRowProps {
  meal: ImportMeal;
  choices: ImportChoices;
  /** Null if the file gives the severity. */
  onChange: ((severity: Reaction) => void) | null;
}

export function ReactionMealRow({ meal, choices, onChange }: ReactionMealRowProps): ReactElement {
  const { formatLogTime } = useDateFormatter();
  const entries = meal.entries.filter((entry) => entry.reaction);
  const [firstEntry = meal.entries[0]] = entries;
  const { reaction, symptoms, reactionNote } = readReaction(
    entries.flatMap((entry) => entry.reaction ?? []),
  );
  const title = formatList(
    removeDuplicates(entries.map((entry) => getChosenFood(entry, choices).name)),
  );
  const note = joinNotes([reactionNote, ...entries.map((entry) => entry.note)]);

  return (
    <View className="gap-2 pb-4">
      <View className="-mb-2">
        <ListRow
          title={title}
          titleVariant="item"
          subtitle={formatLogTime(firstEntry.row.time)}
          leading={<FoodTile food={getChosenFood(firstEntry, choices)} size="small" />}
          badge={!onChange && <ReactionBadge reaction={reaction} />}
        />
      </View>
      {symptoms.length > 0 && <AppText variant="caption">{formatSymptoms(symptoms)}</AppText>}
      {note !== null && <AppText variant="caption">“{note}”</AppText>}
      {onChange && (
        <SegmentedControl
          label={`Reaction to ${title}`}
          options={createOptions(REACTION_LABELS)}
          value={choices.severitiesByMealKey[meal.key] ?? reaction}
          onChange={onChange}
        />
      )}
    </View>
  );
}
