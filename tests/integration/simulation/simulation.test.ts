import * as fc from 'fast-check';
import { listBabies } from '@/services/babyService';
import { getSyncStatus } from '@/services/syncStatusService';
import { createDevice, createMember, signInAgain } from '@tests/integration/devices';
import { getItemModulo } from '@tests/support/getItemModulo';
import { listStoredRecords } from '@tests/support/storedRecords';
import type { TestDevice } from '@tests/support/testDevice';
import { ExpectedState } from './expectedState';
import { runFaultySync } from './faultySync';
import { scheduleArbitrary, type Step } from './schedule';
import { SimulatedParent } from './simulatedParent';

// No invariant involves content, and downloading it at every sign-in would dominate the run time.
jest.mock('@/sync/contentSync');

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULE_COUNT ?? 25);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const SCHEDULE_TIMEOUT_MS = 20_000;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Returns the owner, the owner's second phone a year behind, and a member a year ahead. */
async function createParents(expectedState: ExpectedState): Promise<SimulatedParent[]> {
  const owner = new SimulatedParent(await createDevice().signIn(), 0, 0, expectedState);
  await owner.applyEdit({ kind: 'addBaby' });
  await owner.device.sync();
  const memberDevice = await createMember(owner.device);
  return [
    owner,
    new SimulatedParent(await signInAgain(owner.device), 1, -YEAR_MS, expectedState),
    new SimulatedParent(memberDevice, 2, YEAR_MS, expectedState),
  ];
}

async function runStep(parents: SimulatedParent[], step: Step): Promise<void> {
  if (step.kind === 'concurrentSync') {
    await Promise.all(parents.map((parent) => runFaultySync(parent, step.plan)));
    return;
  }
  const parent = getItemModulo(parents, step.deviceIndex);
  await (step.kind === 'edit' ? parent.applyEdit(step.edit) : runFaultySync(parent, step.plan));
}

/** Signs in one device at a time, because a new code replaces the account's previous one. */
async function renewExpiredSessions(devices: TestDevice[]): Promise<void> {
  for (const device of devices) {
    const { status } = await device.getSettledState();
    if (status === 'signedOut') await device.signIn();
  }
}

async function readDeviceState({ session }: TestDevice) {
  const { pendingCount, flaggedCount } = await getSyncStatus(session);
  const babies = await listBabies(session);
  return { pendingCount, flaggedCount, babies, logs: await listStoredRecords(session, 'foodLogs') };
}

async function runSchedule(steps: Step[]): Promise<void> {
  const expectedState = new ExpectedState();
  const parents = await createParents(expectedState);
  const devices = parents.map((parent) => parent.device);
  for (const step of steps) {
    await runStep(parents, step);
    await renewExpiredSessions(devices);
    for (const parent of parents) await parent.assertShownLogsKept();
  }

  // The first round empties every outbox, and the second pulls the result.
  for (const device of [...devices, ...devices]) await device.sync();

  const newDevice = await signInAgain(getItemModulo(devices, 0));
  const serverState = await readDeviceState(newDevice);
  for (const device of devices) expect(await readDeviceState(device)).toEqual(serverState);
  expectedState.assertBabies(serverState.babies);
  expectedState.assertLogs(serverState.logs);

  // Signing out frees each database's WebAssembly memory.
  await Promise.all([...devices, newDevice].map((device) => device.manager.signOut()));
}

it(
  `converges with nothing lost or duplicated in ${SCHEDULE_COUNT} fault schedules`,
  () =>
    fc.assert(fc.asyncProperty(scheduleArbitrary, runSchedule), {
      seed: SEED,
      numRuns: SCHEDULE_COUNT,
      endOnFailure: true,
    }),
  SCHEDULE_COUNT * SCHEDULE_TIMEOUT_MS,
);
