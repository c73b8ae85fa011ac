import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { PermissionNotice } from '@/components/ui/feedback/PermissionNotice';
import { FormField } from '@/components/ui/forms/FormField';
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
  mealId: string;
  edits: PhotoEdits;
  error?: string;
  onChange: (changes: Partial<PhotoEdits>) => void;
}

export function PhotoField({
  babyId,
  mealId,
  edits,
  error,
  onChange,
}: PhotoFieldProps): ReactElement {
  const { data: savedPhotos = [], error: loadError, reload } = useReactionPhotos(babyId, mealId);
  // While the editor closes after Save, the added photos are also among the saved ones.
  const editedIds = [...edits.removedPhotoIds, ...edits.addedPhotos.map(({ id }) => id)];
  const keptPhotos = savedPhotos.filter(({ id }) => !editedIds.includes(id));
  const photos = [...keptPhotos, ...edits.addedPhotos];
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const { activeSource, failure, pickPhotos } = usePhotoPicker(remainingCount, (newPhotos) =>
    onChange({ addedPhotos: [...edits.addedPhotos, ...newPhotos] }),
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
          onRemove={activeSource ? undefined : (id) => onChange(removePhoto(edits, id))}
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
