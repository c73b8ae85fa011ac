import type { ReactElement } from 'react';
import { PhotoField } from '@/components/photos/PhotoField';
import { AppText } from '@/components/ui/display/AppText';
import { listReactionBabyIds, type MealDraft } from '@/domain/logging/mealDraft';
import type { DraftForm } from '@/hooks/ui/useDraftForm';

interface ReactionPhotoFieldProps {
  form: DraftForm<MealDraft>;
}

export function ReactionPhotoField({ form }: ReactionPhotoFieldProps): ReactElement {
  const { draft, initialDraft, errors, update } = form;
  // Saved photos stay with this baby until a correction of the baby is saved.
  const [babyId] = initialDraft.babyIds;
  const isShared = listReactionBabyIds(draft).length > 1 && draft.addedPhotos.length === 0;

  if (babyId === undefined || isShared) {
    return (
      <AppText variant="caption" color="muted">
        After saving, you can add photos to each baby’s reaction.
      </AppText>
    );
  }
  return (
    <PhotoField
      babyId={babyId}
      meal={{ initialDraft, draft }}
      error={errors.addedPhotos}
      onChange={update}
    />
  );
}
