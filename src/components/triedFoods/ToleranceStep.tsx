import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { Avatar } from '@/components/ui/display/Avatar';
import { SwitchRow } from '@/components/ui/forms/SwitchRow';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { listAllergenOptions, type AllergenOption } from '@/domain/triedFoods/toleranceOptions';
import type { TriedDraft } from '@/domain/triedFoods/triedDraft';
import { removeReportedAllergen, type TriedReport } from '@/domain/triedFoods/triedReport';
import type { AsyncAction } from '@/hooks/ui/useAsyncAction';
import { useBackPress } from '@/hooks/ui/useBackPress';
import { toggleItem } from '@/utils/collections';
import { ToleranceRow } from './ToleranceRow';
import { formatSiblingCopy } from './toleranceText';

interface ToleranceStepProps {
  profile: FeedingProfile;
  siblings: FeedingProfile[];
  draft: TriedDraft;
  onDraftChange: (draft: TriedDraft) => void;
  onBack: () => void;
  saveLabel: string;
  saveAction: AsyncAction;
}

export function ToleranceStep({
  profile,
  siblings,
  draft,
  onDraftChange,
  onBack,
  saveLabel,
  saveAction,
}: ToleranceStepProps): ReactElement {
  const { baby, catalog } = profile;
  const { report, siblingIds } = draft;
  useBackPress(onBack);

  function setReport(newReport: TriedReport): void {
    onDraftChange({ ...draft, report: newReport });
  }

  function toggleTolerance({ status: { allergenId }, isSelected }: AllergenOption): void {
    setReport(
      isSelected
        ? removeReportedAllergen(report, allergenId, catalog)
        : { ...report, allergenIds: [...report.allergenIds, allergenId] },
    );
  }

  return (
    <>
      <ScreenHeader title={`Allergens ${baby.name} already eats`} onBack={onBack} />
      <ScreenContent>
        {siblings.length > 0 && (
          <RowGroup>
            {siblings.map((sibling) => (
              <SwitchRow
                key={sibling.baby.id}
                title={`Same for ${sibling.baby.name}`}
                subtitle={formatSiblingCopy({ ...sibling, catalog }, report)}
                leading={<Avatar name={sibling.baby.name} size="small" />}
                isOn={siblingIds.includes(sibling.baby.id)}
                onChange={() =>
                  onDraftChange({ ...draft, siblingIds: toggleItem(siblingIds, sibling.baby.id) })
                }
              />
            ))}
          </RowGroup>
        )}
        <AppText color="muted">
          Tap only those eaten more than once with no reaction. Not sure? Leave it, and we’ll take
          it step by step.
        </AppText>
        <RowGroup>
          {listAllergenOptions(profile, report).map((option) => (
            <ToleranceRow
              key={option.status.allergenId}
              option={option}
              babyName={baby.name}
              speciesIds={report.speciesIds}
              onToggle={() => toggleTolerance(option)}
              onToggleSpecies={(foodId) =>
                setReport({ ...report, speciesIds: toggleItem(report.speciesIds, foodId) })
              }
            />
          ))}
        </RowGroup>
      </ScreenContent>
      <ActionFooter>
        <Button label={saveLabel} isLoading={saveAction.isRunning} onPress={saveAction.run} />
      </ActionFooter>
    </>
  );
}
