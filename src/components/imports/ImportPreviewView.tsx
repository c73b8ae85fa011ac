import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { useUnsavedChangesGuard } from '@/components/ui/forms/useUnsavedChangesGuard';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import type { FoodSummary } from '@/domain/foods/catalog';
import { NO_CHOICES, type ImportChoices } from '@/domain/imports/importedLogs';
import type { ImportPreview } from '@/domain/imports/importPreview';
import type { Reaction } from '@/lib/types';
import { formatCount } from '@/utils/formatText';
import { ImportSummaryCard } from './ImportSummaryCard';
import { OmittedRowItem } from './OmittedRowItem';
import { PagedSection } from './PagedSection';
import { listSkippedParts } from './previewText';
import { ReactionMealRow } from './ReactionMealRow';
import { UnmatchedFoodRow } from './UnmatchedFoodRow';

interface ImportPreviewViewProps {
  preview: ImportPreview;
  babyName: string;
  onConfirm: (choices: ImportChoices) => void;
  onCancel: () => void;
}

export function ImportPreviewView({
  preview,
  babyName,
  onConfirm,
  onCancel,
}: ImportPreviewViewProps): ReactElement {
  const [choices, setChoices] = useState(NO_CHOICES);
  const { meals, omittedRows, unmatchedFoods, logCount } = preview;
  const hasSeverities = preview.source === 'spoonlet';
  const skippedParts = listSkippedParts(preview);
  useUnsavedChangesGuard(choices !== NO_CHOICES);

  function setSeverity(mealKey: string, severity: Reaction): void {
    setChoices((current) => ({
      ...current,
      severitiesByMealKey: { ...current.severitiesByMealKey, [mealKey]: severity },
    }));
  }

  function setMatch(foodId: string, match: FoodSummary | null): void {
    setChoices((current) => ({
      ...current,
      matchesByFoodId: { ...current.matchesByFoodId, [foodId]: match },
    }));
  }

  return (
    <>
      <ScreenContent>
        {logCount > 0 ? (
          <ImportSummaryCard preview={preview} babyName={babyName} />
        ) : (
          <PageIntro
            pictureId="magnifying_glass"
            tone="blue"
            title="Nothing new to add"
            message={`This file adds no meals to ${babyName}’s diary.`}
          />
        )}
        <PagedSection
          title="Reactions that can’t be imported"
          hint="These pause nothing. Correct the file and import it again, or log them yourself."
          items={omittedRows.filter((row) => row.hasReaction)}
          renderRow={(row) => <OmittedRowItem key={row.rowNumber} row={row} />}
        />
        <PagedSection
          title="Reactions"
          hint={`${hasSeverities ? '' : 'The file doesn’t say how strong each one was. '}A moderate or severe one pauses its foods until you’ve talked to your doctor.`}
          items={meals.filter((meal) => meal.hasReaction)}
          renderRow={(meal) => (
            <ReactionMealRow
              key={meal.key}
              meal={meal}
              choices={choices}
              onChange={hasSeverities ? null : (severity) => setSeverity(meal.key, severity)}
            />
          )}
        />
        <PagedSection
          title="Names to check"
          hint="Tap one to match it to a food. The rest become your family’s own foods."
          items={unmatchedFoods}
          renderRow={(item) => (
            <UnmatchedFoodRow
              key={item.food.id}
              item={item}
              match={choices.matchesByFoodId[item.food.id] ?? null}
              onChange={(match) => setMatch(item.food.id, match)}
            />
          )}
        />
        <PagedSection
          title="Rows that can’t be imported"
          items={omittedRows.filter((row) => !row.hasReaction)}
          renderRow={(row) => <OmittedRowItem key={row.rowNumber} row={row} />}
        />
        {skippedParts.length > 0 && (
          <Notice
            tone="blue"
            icon="information-circle"
            title="Skipped"
            message={skippedParts.join('\n')}
          />
        )}
        {logCount > 0 && <Button variant="link" label="Choose another file" onPress={onCancel} />}
      </ScreenContent>
      <ActionFooter>
        {logCount > 0 ? (
          <Button
            label={`Import ${formatCount(meals.length, 'meal')}`}
            onPress={() => onConfirm(choices)}
          />
        ) : (
          <Button label="Choose another file" onPress={onCancel} />
        )}
      </ActionFooter>
    </>
  );
}
