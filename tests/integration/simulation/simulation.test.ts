import * as fc from 'fast-check';
import { RECORD_TYPES } from '@/db/recordTypes';
import { ACTIONS, type ActionName } from './actions';
import { runSchedule } from './runSchedule';
import { scheduleArbitrary, type Step } from './schedule';
import { sendWithWholeRowMerge } from './wholeRowMerge';

// Downloading the content at every sign-in would dominate the run time.
jest.mock('@/sync/contentSync');

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULE_COUNT ?? 25);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);

const schedules = fc.sample(scheduleArbitrary, { seed: SEED, numRuns: SCHEDULE_COUNT });

it.each(schedules)('converges with nothing lost in schedule %#', async (schedule) => {
  const { losses } = await runSchedule(schedule);

  expect(losses).toEqual([]);
});

describe('the simulation itself', () => {
  it('finds losses in a merge of whole rows', async () => {
    const losses = [];

    for (const schedule of schedules.slice(0, 3)) {
      losses.push(...(await runSchedule(schedule, sendWithWholeRowMerge)).losses);
    }

    expect(losses).not.toEqual([]);
  });

  it('has an action that writes each record type', async () => {
    const steps = (Object.keys(ACTIONS) as ActionName[]).map((action): Step => ({
      kind: 'edit',
      deviceIndex: 0,
      edit: { action, targetIndex: 0, valueIndex: 0 },
    }));

    const { history } = await runSchedule({ steps, restore: null });

    const writtenTypes = new Set(history.changes.map(({ key }) => key.split('/')[0]));
    expect(writtenTypes).toEqual(new Set(RECORD_TYPES));
  });
});
