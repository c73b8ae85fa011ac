import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { PermissionNotice } from '@/components/ui/feedback/PermissionNotice';
import { FormField } from '@/components/ui/forms/FormField';
import type { UnsavedMeal } from '@/domain/logging/mealDraft';
import { removePhoto, type PhotoEdits } from '@/domain/photos/photoEdits';
import { MAX_PHOTO_COUNT } from '@/domain/photos/photos';
import { usePhotoPicker } from '@/hooks/photos/usePhotoPicker';
import { useReactionPhotos } from '@/hooks/photos/usePhotos';
import { PhotoGrid } from './PhotoGrid';
import { PhotoLoadFailure } from './PhotoLoadFailure';

const SOURCE_BUTTONS = [
  { source: 'camera', icon: 'camera-outline', label: 'Take photo' },
  { source: 'library', icon: 'images-outline', label: 'Choose photo' },
] as const;

const OPEN_HINT = `A rash can fade before the doctor sees it. Add up to ${MAX_PHOTO_COUNT}, saved without their location.`;
const FULL_HINT = `You can add up to ${MAX_PHOTO_COUNT}. Remove a photo to make room.`;

interface PhotoFieldProps {
  babyId: string;
  meal: UnsavedMeal;
  error?: string;
  onChange: (changes: Partial<PhotoEdits>) => void;
}

export function PhotoField({ babyId, meal, error, onChange }: PhotoFieldProps): ReactElement {
  const { mealId, addedPhotos, removedPhotoIds } = meal.draft;
  const { data: savedPhotos = [], error: loadError, reload } = useReactionPhotos(babyId, mealId);
  // While the editor closes after Save, the added photos are also among the saved ones.
  const editedIds = [...removedPhotoIds, ...addedPhotos.map(({ id }) => id)];
  const keptPhotos = savedPhotos.filter(({ id }) => !editedIds.includes(id));
  const photos = [...keptPhotos, ...addedPhotos];
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const { activeSource, failure, pickPhotos } = usePhotoPicker(meal, remainingCount, (newPhotos) =>
    onChange({ addedPhotos: [...addedPhotos, ...newPhotos] }),
  );

  return (
    <FormField
      label="Photos"
      hint={remainingCount > 0 ? OPEN_HINT : FULL_HINT}
      error={failure === 'error' ? 'That photo couldn’t be added. Please try another.' : error}
    >
      {Boolean(loadError) && <PhotoLoadFailure onRetry={reload} />}
      {photos.length > 0 && (
        <PhotoGrid
          photos={photos}
          onRemove={activeSource ? undefined : (id) => onChange(removePhoto(meal.draft, id))}
        />
      )}
      {remainingCount > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {SOURCE_BUTTONS.map(({ source, icon, label }) => (
            <Button
              key={source}
              variant="tinted"
              icon={icon}
              label={label}
              isLoading={source === activeSource}
              className="grow"
              onPress={() => pickPhotos(source)}
            />
          ))}
        </View>
      )}
      {failure === 'denied' && (
        <PermissionNotice
          icon="camera-outline"
          title="The camera is off for Spoonlet"
          message="Allow it in your phone’s settings, or choose a photo you already took. Save first: changing the setting can restart the app."
        />
      )}
    </FormField>
  );
}
