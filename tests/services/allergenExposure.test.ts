import type { AllergenId } from '@/lib/types';
import { getAllergenStep } from '@/services/allergenService';
import { BABY_ID, buildFoodLog, buildProgress, TODAY } from '@tests/support/factories';
import { RELATED_FOODS } from '@tests/support/relatedFoods';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';

const EARLIER = '2026-12-28T12:00:00.000Z';

async function loadStep(allergenId: AllergenId, seed: SessionSeed) {
  const session = await createSeededSession({ foods: RELATED_FOODS, ...seed });
  return getAllergenStep(session, BABY_ID, allergenId, TODAY);
}

describe('a food with little of the protein', () => {
  const butterLog = buildFoodLog({ foodId: 'butter' });

  it('counts no day toward introduced', async () => {
    const step = await loadStep('milk', {
      foodLogs: [butterLog, buildFoodLog({ foodId: 'butter', eatenAt: EARLIER })],
      progress: [buildProgress({ allergenId: 'milk' })],
    });

    expect(step?.exposure?.dayCount).toBe(0);
  });

  it('does not reset the reminder', async () => {
    const step = await loadStep('milk', {
      foodLogs: [butterLog, buildFoodLog({ foodId: 'yogurt', eatenAt: EARLIER })],
      progress: [buildProgress({ allergenId: 'milk', state: 'introduced' })],
    });

    expect(step?.isReofferDue).toBe(true);
  });

  it('still pauses the allergen after a reaction', async () => {
    const step = await loadStep('milk', { foodLogs: [{ ...butterLog, reaction: 'moderate' }] });

    expect(step?.state).toBe('paused');
  });
});

it.each<[AllergenId, string, string, boolean]>([
  ['treenut', 'cashew', 'almond', true],
  ['treenut', 'cashew', 'pesto', true],
  ['treenut', 'pesto', 'cashew', true],
  ['treenut', 'cashew', 'cashew-cream', false],
  ['milk', 'yogurt', 'butter', true],
  ['milk', 'yogurt', 'cheddar', false],
  ['milk', 'butter', 'butter', false],
])(
  'for %s, a mild reaction to %s and then tolerated %s sets needsDoctorCheck to %s',
  async (allergenId, mildFoodId, toleratedFoodId, expected) => {
    const foodLogs = [
      buildFoodLog({ foodId: mildFoodId, reaction: 'mild', eatenAt: EARLIER }),
      buildFoodLog({ foodId: toleratedFoodId }),
    ];

    expect((await loadStep(allergenId, { foodLogs }))?.needsDoctorCheck).toBe(expected);
  },
);

it.each<[string, SessionSeed]>([
  ['a reaction to egg', { foodLogs: [buildFoodLog({ foodId: 'egg', reaction: 'moderate' })] }],
  ['severe eczema', { baby: { eczemaSeverity: 'severe' } }],
])('advises the doctor for peanut that was started before %s', async (_description, seed) => {
  const progress = [buildProgress({ allergenId: 'peanut' })];

  expect((await loadStep('peanut', { ...seed, progress }))?.verdict.level).toBe('ask_doctor');
});
