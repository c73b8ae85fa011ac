import type { ReactNode } from 'react';
import { useReactionPhotos } from '@/hooks/photos/usePhotos';
import { PhotoGrid } from './PhotoGrid';
import { PhotoLoadFailure } from './PhotoLoadFailure';

interface ReactionPhotosProps {
  babyId: string;
  mealId: string;
}

/** Renders nothing for a reaction without photos. */
export function ReactionPhotos({ babyId, mealId }: ReactionPhotosProps): ReactNode {
  const { data: photos = [], error, reload } = useReactionPhotos(babyId, mealId);

  if (error) return <PhotoLoadFailure onRetry={reload} />;
  return photos.length > 0 && <PhotoGrid photos={photos} />;
}
