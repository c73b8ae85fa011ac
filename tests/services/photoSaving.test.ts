import { openMealDraft, saveMeal } from '@/services/mealService';
import { listPhotos } from '@/services/photoService';
import type { Session } from '@/services/session';
import { getSyncStatus } from '@/services/syncStatusService';
import { TWIN } from '@tests/support/accountFixtures';
import { acceptConfirmation } from '@tests/support/confirmations';
import { BABY_ID, buildFoodLog, NOW } from '@tests/support/factories';
import { createTwinSession, editLogs } from '@tests/support/mealEdits';
import { addPhoto, buildNewPhoto } from '@tests/support/photos';

const eggLog = buildFoodLog({ foodId: 'egg', reaction: 'mild' });
const pearLog = buildFoodLog({ foodId: 'pear', mealId: eggLog.mealId, isRuledOut: true });
const photo = buildNewPhoto();

async function listPhotoIds(session: Session, babyId = BABY_ID) {
  return (await listPhotos(session, babyId)).map(({ id }) => id);
}

describe('a new meal of twins with a photo', () => {
  async function openTwinDraft(reactionBabyIds: string[]) {
    const session = await createTwinSession([]);
    const draft = {
      ...(await openMealDraft(session, { babyId: BABY_ID, foodIds: ['egg'] }, NOW)),
      babyIds: [BABY_ID, TWIN.id],
      reaction: 'mild' as const,
      reactionBabyIds,
      addedPhotos: [photo],
    };
    return { session, saveDraft: () => saveMeal(session, draft, acceptConfirmation, NOW) };
  }

  it('gives the photo to the baby who reacted', async () => {
    const { session, saveDraft } = await openTwinDraft([TWIN.id]);

    await saveDraft();

    expect(await listPhotoIds(session, TWIN.id)).toEqual([photo.id]);
    expect(await listPhotoIds(session, BABY_ID)).toEqual([]);
  });

  it('stores the photo once when it is saved twice', async () => {
    const { session, saveDraft } = await openTwinDraft([BABY_ID]);

    await Promise.all([saveDraft(), saveDraft()]);

    expect(await listPhotoIds(session)).toEqual([photo.id]);
  });

  it('is refused when both babies reacted', async () => {
    const { saveDraft } = await openTwinDraft([BABY_ID, TWIN.id]);

    await expect(saveDraft()).rejects.toThrow('addedPhotos');
  });
});

describe('adding photos to a reaction', () => {
  it('keeps their order', async () => {
    const session = await createTwinSession([eggLog]);
    const addedPhotos = ['c', 'a', 'b'].map((id) => ({ ...photo, id }));

    await editLogs(session, [eggLog], { addedPhotos });

    expect(await listPhotoIds(session)).toEqual(['c', 'a', 'b']);
  });

  it('counts as one unsynced change', async () => {
    const session = await createTwinSession([eggLog, pearLog]);
    const { pendingCount } = await getSyncStatus(session);

    await editLogs(session, [eggLog, pearLog], { addedPhotos: [photo] });

    expect(await getSyncStatus(session)).toMatchObject({ pendingCount: pendingCount + 1 });
  });

  it('works from the log of a ruled-out food', async () => {
    const session = await createTwinSession([eggLog, pearLog]);

    await editLogs(session, [pearLog], { addedPhotos: [photo] });

    expect(await listPhotoIds(session)).toEqual([photo.id]);
  });

  it('keeps them when another phone deletes the log while the editor is open', async () => {
    const session = await createTwinSession([eggLog]);

    await editLogs(session, [eggLog], { addedPhotos: [photo] }, [{ ...eggLog, deleted: true }]);

    expect(await listPhotoIds(session)).toEqual([photo.id]);
  });
});

describe('a saved photo', () => {
  it('stays when another food becomes the only suspect', async () => {
    const session = await createTwinSession([eggLog, pearLog]);
    const { id } = await addPhoto(session, eggLog);

    await editLogs(session, [eggLog, pearLog], { ruledOutFoodIds: ['egg'] });

    expect(await listPhotoIds(session)).toEqual([id]);
  });

  it('moves to the twin with its meal', async () => {
    const session = await createTwinSession([eggLog, pearLog]);
    const { id } = await addPhoto(session, eggLog);

    await editLogs(session, [eggLog, pearLog], { babyIds: [TWIN.id] });

    expect(await listPhotoIds(session, TWIN.id)).toEqual([id]);
  });
});
