export type NewPhoto = { id: string; base64: string };

/** What a parent changed in the open editor. Nothing is stored before Save. */
export type PhotoEdits = { addedPhotos: NewPhoto[]; removedPhotoIds: string[] };

export function removePhoto(
  { addedPhotos, removedPhotoIds }: PhotoEdits,
  photoId: string,
): PhotoEdits {
  if (addedPhotos.some(({ id }) => id === photoId)) {
    return { addedPhotos: addedPhotos.filter(({ id }) => id !== photoId), removedPhotoIds };
  }
  return { addedPhotos, removedPhotoIds: [...removedPhotoIds, photoId] };
}
