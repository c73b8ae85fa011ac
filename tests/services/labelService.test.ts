import { checkLabel } from '@/domain/labels/labelCheck';
import { getLabelIndex } from '@/services/labelService';
import { buildFood } from '@tests/support/factories';
import { createSeededSession } from '@tests/support/seededSession';
import { createTestSession, seedContent } from '@tests/support/testSession';
import { STARTER_TERMS } from '../../scripts/starterContent';

describe('getLabelIndex', () => {
  it('is null on a phone that has foods but has never downloaded terms', async () => {
    const session = await createTestSession();
    await seedContent(session, 'foods', [buildFood()]);

    expect(await getLabelIndex(session)).toBeNull();
  });

  it('returns the same index while the content is unchanged', async () => {
    const session = await createSeededSession({ terms: STARTER_TERMS });
    const index = await getLabelIndex(session);

    expect(index).not.toBeNull();
    expect(await getLabelIndex(session)).toBe(index);
  });

  it('follows a correction to the allergens of a term’s food', async () => {
    const session = await createSeededSession({ terms: STARTER_TERMS });
    await getLabelIndex(session);

    await seedContent(session, 'foods', [buildFood({ id: 'oats', allergenIds: ['wheat'] })]);

    expect(checkLabel(await getLabelIndex(session), 'oat flour')).toMatchObject({
      allergenIds: ['wheat'],
    });
  });
});
