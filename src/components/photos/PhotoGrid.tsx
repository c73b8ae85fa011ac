import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { useUploadRetry } from '@/hooks/photos/usePhotos';
import { removeDuplicates } from '@/utils/collections';
import { getTransferNote, isViewable, TRANSFER_NOTES, type PhotoItem } from './photoItems';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

interface PhotoGridProps {
  photos: PhotoItem[];
  onRemove?: (photoId: string) => void;
}

export function PhotoGrid({ photos, onRemove }: PhotoGridProps): ReactElement {
  const openOverlay = useOpenOverlay();
  const uploadRetry = useUploadRetry();
  const notes = removeDuplicates(photos.flatMap((photo) => getTransferNote(photo) ?? []));

  function openViewer(photo: PhotoItem): void {
    openOverlay(<PhotoViewer photos={photos.filter(isViewable)} initialPhoto={photo} />);
  }

  return (
    <View className="gap-2">
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            position={index + 1}
            onOpen={() => openViewer(photo)}
            onRemove={onRemove && (() => onRemove(photo.id))}
          />
        ))}
      </View>
      {notes.map(({ icon, tone, text }) => (
        <View key={text} className="flex-row gap-2">
          <Icon name={icon} size={17} color={tone} />
          <AppText variant="caption" color={tone} className="flex-1">
            {text}
          </AppText>
        </View>
      ))}
      {notes.some((note) => note === TRANSFER_NOTES.uploadRejected) && (
        <Button
          variant="tinted"
          icon="refresh"
          label="Retry"
          accessibilityLabel="Retry syncing the photos"
          className="self-start"
          onPress={uploadRetry.run}
        />
      )}
    </View>
  );
}
