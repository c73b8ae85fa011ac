import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { AppText } from '@/components/ui/display/AppText';
import { OverlayTitle } from '@/components/ui/overlays/OverlayTitle';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { useBackPress } from '@/hooks/ui/useBackPress';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { PhotoImage } from './PhotoImage';
import { isNewPhoto, type PhotoItem } from './photoItems';
import { ZoomView } from './ZoomView';

interface PhotoViewerProps {
  photos: PhotoItem[];
  initialPhoto: PhotoItem;
}

/** A full-screen overlay. */
export function PhotoViewer({ photos, initialPhoto }: PhotoViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { isClosing, close } = useCurrentOverlay();
  const { formatInstant } = useDateFormatter();
  const [photo, setPhoto] = useState(initialPhoto);
  const index = photos.indexOf(photo);
  const hasSeveral = photos.length > 1;
  const title = hasSeveral ? `Photo ${index + 1} of ${photos.length}` : 'Photo';

  useBackPress(close);

  function showNeighbor(step: -1 | 1): void {
    setPhoto(photos.at((index + step) % photos.length) ?? photo);
  }

  if (isClosing) return null;
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={close}
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="items-center px-4 py-3">
        <OverlayTitle>{title}</OverlayTitle>
        <AppText variant="caption" color="muted" className="text-center">
          {isNewPhoto(photo) ? 'Not saved yet' : `Added: ${formatInstant(photo.createdAt)}`}
        </AppText>
      </View>
      <ZoomView key={photo.id}>
        <PhotoImage photo={photo} variant="full" />
      </ZoomView>
      <View className="flex-row items-center gap-3 p-4">
        {hasSeveral && (
          <IconButton icon="chevron-back" label="Previous photo" onPress={() => showNeighbor(-1)} />
        )}
        <Button label="Done" className="flex-1" onPress={close} />
        {hasSeveral && (
          <IconButton icon="chevron-forward" label="Next photo" onPress={() => showNeighbor(1)} />
        )}
      </View>
    </View>
  );
}
