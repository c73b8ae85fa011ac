import { getDailyTip } from '@/domain/dashboard/tips';
import type { Tip } from '@/lib/types';
import { listDates } from '@/utils/dates';
import { buildBaby, buildTip } from '@tests/support/factories';

/** Turns 6 months on 2027-01-10, after being set up. */
const baby = buildBaby({ birthDate: '2026-07-10', createdAt: '2026-12-01T12:00:00.000Z' });

function buildTips(premiumIds: string[] = []): Tip[] {
  return [
    { id: 'third', dayIndex: 30 },
    { id: 'first', dayIndex: 2 },
    { id: 'second', dayIndex: 10 },
  ].map((tip) => buildTip({ ...tip, stage: 1, premium: premiumIds.includes(tip.id) }));
}

describe('getDailyTip', () => {
  it.each([
    ['2027-01-10', 'first'],
    ['2027-01-11', 'second'],
    ['2027-01-12', 'third'],
    ['2027-01-13', 'first'],
  ])('cycles by dayIndex from 6 months of age: %s is %s', (date, expected) => {
    expect(getDailyTip(buildTips(), baby, date, false).tip?.id).toBe(expected);
  });

  it('uses a non-negative modulo before 6 months', () => {
    expect(getDailyTip(buildTips(), baby, '2027-01-06', false).tip?.id).toBe('third');
  });

  it('counts from the setup of a baby who was older than 6 months', () => {
    const lateBaby = { ...baby, createdAt: new Date(2027, 0, 20, 23).toISOString() };

    expect(getDailyTip(buildTips(), lateBaby, '2027-01-20', false).tip?.id).toBe('first');
  });

  it('shows a free user a free tip, and locks the day’s', () => {
    expect(getDailyTip(buildTips(['third']), baby, '2027-01-12', false)).toMatchObject({
      tip: { premium: false },
      lockedTip: { id: 'third' },
    });
  });

  it('repeats no tip within 14 days for a free user when every other tip is premium', () => {
    const tips = Array.from({ length: 35 }, (_value, dayIndex) =>
      buildTip({ id: `tip-${dayIndex}`, stage: 1, dayIndex, premium: dayIndex % 2 === 1 }),
    );

    const ids = listDates('2026-11-20', 80).map(
      (date) => getDailyTip(tips, baby, date, false).tip?.id,
    );

    expect(ids.filter((id, index) => ids.slice(index + 1, index + 15).includes(id))).toEqual([]);
  });

  it('shows a subscriber the premium tip', () => {
    expect(getDailyTip(buildTips(['third']), baby, '2027-01-12', true)).toMatchObject({
      tip: { id: 'third' },
      lockedTip: null,
    });
  });

  it('has no tip for a stage without tips', () => {
    expect(getDailyTip(buildTips(), baby, '2027-03-01', false).tip).toBeNull();
  });
});
