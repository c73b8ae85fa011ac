import { useEffect, useState } from 'react';
import { useSession } from '@/contexts/SessionContext';
import type { AttachedPhoto } from '@/domain/photos/photos';
import { SYNC_STATUS_QUERY, useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useAsyncAction, type AsyncAction } from '@/hooks/ui/useAsyncAction';
import { listPhotos, loadPhotoUri, retryRejectedUploads } from '@/services/photoService';

interface PhotoUriState {
  uri: string | null;
  hasFailed: boolean;
}

export function useReactionPhotos(babyId: string, mealId: string): Query<AttachedPhoto[]> {
  // All of a baby's reaction cards share one query.
  const query = useSessionQuery([SYNC_STATUS_QUERY, 'photos', babyId], (session) =>
    listPhotos(session, babyId),
  );
  return { ...query, data: query.data?.filter((photo) => photo.mealId === mealId) };
}

/** Not a session query: a file is large and never changes, so it is neither cached nor reloaded. */
export function usePhotoUri(photoId: string): PhotoUriState {
  const session = useSession();
  const [state, setState] = useState<PhotoUriState>({ uri: null, hasFailed: false });

  useEffect(() => {
    loadPhotoUri(session, photoId).then(
      (uri) => setState({ uri, hasFailed: uri === null }),
      () => setState({ uri: null, hasFailed: true }),
    );
  }, [session, photoId]);

  return state;
}

export function useUploadRetry(): AsyncAction {
  const session = useSession();
  return useAsyncAction(() => retryRejectedUploads(session));
}
