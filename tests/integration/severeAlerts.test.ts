import type { FoodLog } from '@/lib/types';
import { findSevereAlert } from '@/services/severeAlertService';
import type { TestDevice } from '@tests/support/testDevice';
import { createDevicePair, signInAgain } from './devices';

/** The date of the default log. */
const MEAL_DATE = '2027-01-08';

function findAlert({ session }: TestDevice, today = MEAL_DATE) {
  return findSevereAlert(session, today);
}

async function syncEdits(firstEdit: Partial<FoodLog>, secondEdit: Partial<FoodLog> = {}) {
  const { first, second, log } = await createDevicePair();
  await first.save({ foodLogs: [{ ...log, ...firstEdit }] });
  await second.save({ foodLogs: [{ ...log, ...secondEdit }] });
  for (const device of [first, second, first]) await device.sync();
  return { first, second };
}

describe('the alert about a severe reaction', () => {
  it('reaches both phones when their moderate symptoms merge', async () => {
    const { first, second } = await syncEdits(
      { reaction: 'moderate', symptoms: ['localized_urticaria'] },
      { reaction: 'moderate', symptoms: ['single_vomiting'] },
    );

    const expected = { symptoms: ['localized_urticaria', 'single_vomiting'] };
    expect([await findAlert(first), await findAlert(second)]).toMatchObject([expected, expected]);
  });

  it('reaches only the phone that did not enter it', async () => {
    const { first, second } = await syncEdits({ reaction: 'severe' });

    expect([await findAlert(first), await findAlert(second)]).toMatchObject([
      null,
      { baby: { name: 'Léa' } },
    ]);
  });

  it('is left out for a meal of more than 3 days ago', async () => {
    const { second } = await syncEdits({ reaction: 'severe' });

    expect(await findAlert(second, '2027-01-12')).toBeNull();
  });

  it('is left out on a phone that signs in afterwards', async () => {
    const { first } = await syncEdits({ reaction: 'severe' });

    expect(await findAlert(await signInAgain(first))).toBeNull();
  });
});
