import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/display/Icon';
import { tintClasses } from '@/lib/theme';
import { PhotoImage } from './PhotoImage';
import { getTransferNote, isViewable, type PhotoItem } from './photoItems';

const TILE_CLASSES = 'aspect-square w-full overflow-hidden rounded-control bg-gray-tint';

interface PhotoThumbnailProps {
  photo: PhotoItem;
  /** Counted from 1. */
  position: number;
  onOpen: () => void;
  onRemove?: () => void;
}

function PhotoTile({ photo, position, onOpen }: PhotoThumbnailProps): ReactElement {
  const note = getTransferNote(photo);

  if (note && !isViewable(photo)) {
    return (
      <View
        accessible
        role="img"
        aria-label={`Photo ${position}. ${note.text}`}
        className={`items-center justify-center ${TILE_CLASSES}`}
      >
        <Icon name={note.icon} size={28} color={note.tone} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={note ? `View photo ${position}. ${note.text}` : `View photo ${position}`}
      onPress={onOpen}
      className={`active:opacity-70 ${TILE_CLASSES}`}
    >
      <PhotoImage photo={photo} variant="thumbnail" />
      {note && (
        <View className={`absolute bottom-1.5 left-1.5 rounded-full p-1 ${tintClasses[note.tone]}`}>
          <Icon name={note.icon} size={16} color={note.tone} />
        </View>
      )}
    </Pressable>
  );
}

export function PhotoThumbnail(props: PhotoThumbnailProps): ReactElement {
  const { position, onRemove } = props;

  return (
    <View className="w-1/3 p-1">
      <PhotoTile {...props} />
      {onRemove && (
        <Pressable
          role="button"
          aria-label={`Remove photo ${position}`}
          onPress={onRemove}
          className="absolute right-0 top-0 h-11 w-11 items-center justify-center active:opacity-70"
        >
          <View className="rounded-full bg-surface p-1">
            <Icon name="close" size={16} />
          </View>
        </Pressable>
      )}
    </View>
  );
}
