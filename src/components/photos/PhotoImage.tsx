import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { toJpegUri } from '@/domain/photos/photos';
import { usePhotoUri } from '@/hooks/photos/usePhotos';
import { isNewPhoto, type PhotoItem } from './photoItems';

type PhotoVariant = 'thumbnail' | 'full';

interface VariantProps {
  variant: PhotoVariant;
}

function LoadFailure({ variant }: VariantProps): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-2">
      <Icon name="alert-circle-outline" size={28} color="muted" />
      {variant === 'full' && <AppText color="muted">This photo couldn’t be opened.</AppText>}
    </View>
  );
}

function UriImage({ uri, variant }: VariantProps & { uri: string | null }): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) return <LoadFailure variant={variant} />;
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      // A copy in the disk cache would outlive the photo's deletion and a sign-out.
      cachePolicy="none"
      contentFit={variant === 'full' ? 'contain' : 'cover'}
      allowDownscaling={variant === 'thumbnail'}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

function SavedImage({ photoId, variant }: VariantProps & { photoId: string }): ReactElement {
  const { uri, hasFailed } = usePhotoUri(photoId);
  return hasFailed ? <LoadFailure variant={variant} /> : <UriImage uri={uri} variant={variant} />;
}

interface PhotoImageProps extends VariantProps {
  photo: PhotoItem;
}

/** Fills its parent, which carries the accessible name. */
export function PhotoImage({ photo, variant }: PhotoImageProps): ReactElement {
  if (isNewPhoto(photo)) return <UriImage uri={toJpegUri(photo.base64)} variant={variant} />;
  return <SavedImage photoId={photo.id} variant={variant} />;
}
