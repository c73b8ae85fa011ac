import type { FoodLog } from '@/lib/types';
import { setPreference } from '@/services/preferenceService';
import { buildTipSchedule, createScheduleWriter } from '@/services/tipNotificationService';
import { TWIN } from '@tests/support/accountFixtures';
import {
  BABY_ID,
  buildBaby,
  buildFoodLog,
  buildProgress,
  buildTip,
  NOW,
} from '@tests/support/factories';
import { createSeededSession } from '@tests/support/seededSession';

const TIPS = [
  buildTip({ id: 'even', dayIndex: 0, body: 'Even day' }),
  buildTip({ id: 'odd', dayIndex: 1, body: 'Odd day', premium: true }),
];

describe('buildTipSchedule', () => {
  it('gives each day its own tip, and no premium tip after the subscription ends', async () => {
    const session = await createSeededSession({
      tips: TIPS,
      premiumExpiresAt: new Date(2027, 0, 11).toISOString(),
    });

    const schedule = await buildTipSchedule(session, BABY_ID, NOW);

    expect(schedule.slice(0, 3)).toMatchObject([
      { date: new Date(2027, 0, 10, 9), body: 'Odd day' },
      { date: new Date(2027, 0, 11, 9), body: 'Even day' },
      { date: new Date(2027, 0, 12, 9), body: 'Even day' },
    ]);
  });

  it('covers 30 days from today while today’s time is still ahead', async () => {
    const session = await createSeededSession({ tips: TIPS });
    await setPreference(session, 'tipTime', { hour: 18, minute: 30 });

    const schedule = await buildTipSchedule(session, BABY_ID, NOW);

    expect(schedule).toHaveLength(30);
    expect(schedule[0]?.date).toEqual(new Date(2027, 0, 9, 18, 30));
  });

  it('continues the older child’s tips after a switch to a sibling under 4 months', async () => {
    const newborn = { ...TWIN, birthDate: '2027-01-02' };
    const session = await createSeededSession({ tips: TIPS, babies: [buildBaby(), newborn] });

    const schedule = await buildTipSchedule(session, newborn.id, NOW);

    expect(schedule).toHaveLength(29);
  });

  it('starts on the day that the baby turns 4 months old', async () => {
    const session = await createSeededSession({
      tips: [buildTip({ stage: 1 })],
      baby: { birthDate: '2026-09-20' },
    });

    const schedule = await buildTipSchedule(session, BABY_ID, NOW);

    expect(schedule[0]?.date).toEqual(new Date(2027, 0, 20, 9));
  });
});

describe('the allergen reminder', () => {
  const REMINDER = 'It’s a good day to offer Léa egg again.\n';

  it.each<[string, Partial<FoodLog>, string]>([
    ['names an allergen that is due by then', {}, REMINDER],
    ['omits one offered six days before', { eatenAt: '2027-01-04T12:00:00.000Z' }, ''],
    ['omits one after a mild reaction', { reaction: 'mild' }, ''],
    ['omits one that is paused', { reaction: 'moderate' }, ''],
  ])('%s', async (_name, log, expected) => {
    const session = await createSeededSession({
      tips: TIPS,
      progress: [buildProgress({ state: 'introduced' })],
      foodLogs: [buildFoodLog({ foodId: 'egg', eatenAt: '2027-01-03T12:00:00.000Z', ...log })],
    });

    const schedule = await buildTipSchedule(session, BABY_ID, NOW);

    expect(schedule.slice(0, 2)).toMatchObject([
      { body: `${expected}Even day` },
      { body: 'Even day' },
    ]);
  });
});

describe('createScheduleWriter', () => {
  const notification = { date: NOW, title: 'Your daily tip', body: 'Even day' };

  it('skips an unchanged schedule', async () => {
    const replaceSchedule = jest.fn(async () => {});
    const writeSchedule = createScheduleWriter({ replaceSchedule });

    await writeSchedule([notification]);
    await writeSchedule([{ ...notification }]);

    expect(replaceSchedule).toHaveBeenCalledTimes(1);
  });

  it('starts a write only after the previous one has ended', async () => {
    const events: string[] = [];
    const writeSchedule = createScheduleWriter({
      async replaceSchedule(schedule) {
        events.push(`start ${schedule.length}`);
        await new Promise(setImmediate);
        events.push(`end ${schedule.length}`);
      },
    });

    await Promise.all([writeSchedule([notification]), writeSchedule([])]);

    expect(events).toEqual(['start 1', 'end 1', 'start 0', 'end 0']);
  });

  it('writes an earlier schedule again after a failed write', async () => {
    const replaceSchedule = jest.fn(async () => {});
    const writeSchedule = createScheduleWriter({ replaceSchedule });
    await writeSchedule([]);
    replaceSchedule.mockRejectedValueOnce(new Error('Scheduling failed'));
    await expect(writeSchedule([notification])).rejects.toThrow('Scheduling failed');

    await writeSchedule([]);

    expect(replaceSchedule).toHaveBeenLastCalledWith([]);
  });
});
