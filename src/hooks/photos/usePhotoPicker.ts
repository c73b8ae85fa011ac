import { useEffect, useRef, useState } from 'react';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { UnsavedMeal } from '@/domain/logging/mealDraft';
import type { NewPhoto } from '@/domain/photos/photoEdits';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { showErrorToast } from '@/lib/toast';
import { withStoredMeal } from '@/services/unsavedMealService';

type PhotoSource = 'camera' | 'library';

interface PhotoPickerState {
  /** The source that is open, or whose photos are being resized. */
  activeSource: PhotoSource | null;
  /** Of the latest attempt. */
  failure: 'denied' | 'error' | null;
}

interface PhotoPickerControl extends PhotoPickerState {
  pickPhotos: (source: PhotoSource) => Promise<void>;
}

export function usePhotoPicker(
  meal: UnsavedMeal,
  maxCount: number,
  onPick: (photos: NewPhoto[]) => void,
): PhotoPickerControl {
  const { photoPicker } = usePlatformServices();
  const { isClosing } = useCurrentOverlay();
  const session = useSession();
  const [state, setState] = useState<PhotoPickerState>({ activeSource: null, failure: null });
  const isEditorOpenRef = useRef(false);

  useEffect(() => {
    isEditorOpenRef.current = !isClosing;
    return () => {
      isEditorOpenRef.current = false;
    };
  }, [isClosing]);

  /** Save does not wait for a photo, since the library can take long to fetch one from the cloud. */
  function deliverFiles(files: string[]): void {
    if (files.length === 0) return;
    if (isEditorOpenRef.current)
      onPick(files.map((base64) => ({ id: session.generateId(), base64 })));
    else showErrorToast('The photo wasn’t ready yet. Open the reaction to add it again.');
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    setState({ activeSource: source, failure: null });
    const result = await withStoredMeal(session, meal, new Date(), () =>
      source === 'camera' ? photoPicker.takePhoto() : photoPicker.choosePhotos(maxCount),
    );
    if (result !== 'denied') deliverFiles(result);
    setState({ activeSource: null, failure: result === 'denied' ? 'denied' : null });
  }

  const action = useAsyncAction(pickPhotos, () =>
    setState({ activeSource: null, failure: 'error' }),
  );
  return { ...state, pickPhotos: action.run };
}
