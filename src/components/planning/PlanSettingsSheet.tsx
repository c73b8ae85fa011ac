import { useState, type ReactElement } from 'react';
import { useCloseOnBabyRemoval } from '@/components/babies/useCloseOnBabyRemoval';
import { Button } from '@/components/ui/buttons/Button';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { getPlanBaby } from '@/domain/planning/planContext';
import { replanWeek } from '@/domain/planning/planEdits';
import { usePlanEditor } from '@/hooks/planning/usePlanEditor';
import { useSavePlanSettings } from '@/hooks/planning/usePlanOverview';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import type { Baby } from '@/lib/types';
import type { PlanOverview } from '@/services/planService';
import { getChangedFields, hasSameJson } from '@/utils/collections';
import { PlanSettingsFields } from './PlanSettingsFields';

interface PlanSettingsSheetProps {
  baby: Baby;
  overview: PlanOverview;
}

export function PlanSettingsSheet({ baby, overview }: PlanSettingsSheetProps): ReactElement {
  const { context, preferences, week } = overview;
  const { close } = useCurrentOverlay();
  const editor = usePlanEditor();
  const savePlanSettings = useSavePlanSettings(baby.id);
  const [draft, setDraft] = useState(preferences);
  const saveDraft = useAsyncAction(async (shouldReplan: boolean) => {
    await savePlanSettings(getChangedFields(preferences, draft));
    if (shouldReplan) await editor.run(replanWeek, 'Week planned again');
    close();
  });
  useCloseOnBabyRemoval(baby);

  const footer = (
    <>
      <Button
        label={week ? 'Save and plan again' : 'Save'}
        isLoading={saveDraft.isRunning}
        onPress={() => saveDraft.run(week !== null)}
      />
      {week && (
        <Button
          variant="link"
          label="Save and keep these meals"
          onPress={() => saveDraft.run(false)}
        />
      )}
    </>
  );
  return (
    <Sheet
      isFullHeight
      title="Plan settings"
      footer={footer}
      hasUnsavedChanges={!hasSameJson(draft, preferences)}
    >
      <PlanSettingsFields
        babyName={baby.name}
        canSetMealCount={getPlanBaby(context, baby.id).profile.age.phase === 'ready'}
        preferences={draft}
        onChange={(changes) => setDraft({ ...draft, ...changes })}
      />
    </Sheet>
  );
}
