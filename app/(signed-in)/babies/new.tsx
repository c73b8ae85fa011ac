import type { ReactElement } from 'react';
import { BabyForm } from '@/components/babies/BabyForm';
import { BabyAudienceNotice } from '@/components/caregivers/BabyAudienceNotice';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useUnsavedChangesGuard } from '@/components/ui/forms/useUnsavedChangesGuard';
import type { BabyFormDraft } from '@/domain/babies/babyDraft';
import { useBabyActions } from '@/hooks/babies/useBabyActions';
import { useBabyForm } from '@/hooks/babies/useBabyForm';

export default function NewBabyScreen(): ReactElement {
  const form = useBabyForm();
  const { createBaby } = useBabyActions();
  const leaveScreen = useUnsavedChangesGuard(form.hasChanges);

  async function saveBaby(draft: BabyFormDraft): Promise<void> {
    await createBaby(draft);
    leaveScreen();
  }

  return (
    <Screen>
      <ScreenHeader title="Add a baby" />
      <BabyForm form={form} notices={<BabyAudienceNotice />} onSave={saveBaby} />
    </Screen>
  );
}
