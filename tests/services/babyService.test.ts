import { EMPTY_BABY_DRAFT } from '@/domain/babies/babyDraft';
import { getAllergenStep } from '@/services/allergenService';
import { createBaby, deleteBaby, listBabies, updateBaby } from '@/services/babyService';
import {
  BABY_ID,
  buildBaby,
  buildFoodLog,
  buildProgress,
  NOW,
  TODAY,
} from '@tests/support/factories';
import { createSeededSession } from '@tests/support/seededSession';

const allergicBaby = buildBaby({ knownAllergenIds: ['egg'] });
const draftWithoutAllergy = buildBaby({ knownAllergenIds: [] });

describe('createBaby', () => {
  it('stores the baby with a trimmed name', async () => {
    const session = await createSeededSession({ babies: [] });

    await createBaby(session, { ...EMPTY_BABY_DRAFT, name: ' Zoé ', birthDate: '2026-07-01' }, NOW);

    expect(await listBabies(session)).toMatchObject([{ name: 'Zoé', birthDate: '2026-07-01' }]);
  });

  it('rejects a future birth date', async () => {
    const session = await createSeededSession({ babies: [] });

    await expect(
      createBaby(session, buildBaby({ birthDate: '2027-01-10' }), NOW),
    ).rejects.toMatchObject({ fieldErrors: { birthDate: 'Birth date can’t be in the future.' } });
    expect(await listBabies(session)).toEqual([]);
  });
});

describe('updateBaby', () => {
  it('resets the stored state of a removed allergy', async () => {
    const session = await createSeededSession({
      baby: allergicBaby,
      progress: [buildProgress({ state: 'introduced' })],
    });

    await updateBaby(session, allergicBaby, draftWithoutAllergy, NOW);

    expect(await getAllergenStep(session, BABY_ID, 'egg', TODAY)).toMatchObject({
      state: 'not_started',
    });
  });

  it('leaves a removed allergy paused by an unacknowledged reaction', async () => {
    const session = await createSeededSession({
      baby: allergicBaby,
      foodLogs: [buildFoodLog({ foodId: 'egg', reaction: 'severe' })],
    });

    await updateBaby(session, allergicBaby, draftWithoutAllergy, NOW);

    expect(await getAllergenStep(session, BABY_ID, 'egg', TODAY)).toMatchObject({
      state: 'paused',
    });
  });

  it('keeps changes that were pulled while the form was open', async () => {
    const session = await createSeededSession({
      baby: { knownAllergenIds: ['egg'], eczemaSeverity: 'severe' },
    });

    await updateBaby(session, buildBaby(), buildBaby({ name: 'Zoé' }), NOW);

    expect(await listBabies(session)).toMatchObject([
      { name: 'Zoé', knownAllergenIds: ['egg'], eczemaSeverity: 'severe' },
    ]);
  });

  it('rejects a member’s removal of an allergy', async () => {
    const session = await createSeededSession({ baby: allergicBaby, user: { role: 'member' } });

    await expect(
      updateBaby(session, allergicBaby, draftWithoutAllergy, NOW),
    ).rejects.toHaveProperty('fieldErrors.knownAllergenIds');
  });
});

describe('deleteBaby', () => {
  it('removes the baby from the list', async () => {
    const session = await createSeededSession();

    await deleteBaby(session, BABY_ID, NOW);

    expect(await listBabies(session)).toEqual([]);
  });

  it('rejects a member', async () => {
    const session = await createSeededSession({ user: { role: 'member' } });

    await expect(deleteBaby(session, BABY_ID, NOW)).rejects.toThrow('user.role must be owner');
  });
});
