import type { AxiosAdapter } from 'axios';
import { getSyncStatus } from '@/services/syncStatusService';
import { createDevice, createMember, signInAgain } from '@tests/integration/devices';
import { getItemModulo } from '@tests/support/getItemModulo';
import { TEST_ALLERGENS, TEST_FOODS } from '@tests/support/testContent';
import type { TestDevice } from '@tests/support/testDevice';
import { sendRequest } from '@tests/support/testNetwork';
import { seedContent } from '@tests/support/testSession';
import { SESAME_TERM } from '@tests/support/testTerms';
import { runFaultySync } from './faultySync';
import { backUpHousehold } from './householdBackup';
import { listLosses } from './oracle';
import { SaveHistory, takeSnapshot } from './saveHistory';
import { FAULTLESS_PLAN, type Edit, type Schedule, type Step } from './schedule';
import { SimulatedParent } from './simulatedParent';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Twins, and meals on two days, so that egg can be introduced. */
const INITIAL_EDITS: Edit[] = [
  { action: 'addBaby', targetIndex: 0, valueIndex: 0 },
  { action: 'addBaby', targetIndex: 0, valueIndex: 0 },
  { action: 'logMeal', targetIndex: 0, valueIndex: 0 },
  { action: 'logMeal', targetIndex: 0, valueIndex: 1 },
];

/** Returns the owner, the owner's second phone a week behind, and a member a week ahead. */
async function createParents(history: SaveHistory, adapter: AxiosAdapter) {
  const owner = await createDevice().signIn();
  const parents = [
    new SimulatedParent(owner, 0, 0, history),
    new SimulatedParent(await signInAgain(owner), 1, -WEEK_MS, history),
    new SimulatedParent(await createMember(owner), 2, WEEK_MS, history),
  ];
  for (const { device } of parents) {
    await seedContent(device.session, 'foods', TEST_FOODS);
    await seedContent(device.session, 'allergens', TEST_ALLERGENS);
    await seedContent(device.session, 'terms', [SESAME_TERM]);
    device.network.defaultAdapter = adapter;
  }
  for (const edit of INITIAL_EDITS) await getItemModulo(parents, 0).applyEdit(edit);
  for (const parent of parents) await runFaultySync(parent, FAULTLESS_PLAN);
  return parents;
}

async function runStep(parents: SimulatedParent[], step: Step): Promise<unknown> {
  if (step.kind === 'concurrentSync') {
    return Promise.all(parents.map((parent) => runFaultySync(parent, step.plan)));
  }
  const parent = getItemModulo(parents, step.deviceIndex);
  switch (step.kind) {
    case 'sync':
      return runFaultySync(parent, step.plan);
    case 'edit':
      return parent.applyEdit(step.edit);
    case 'editAcrossSync':
      return parent.applyEdit(step.edit, () => runFaultySync(parent, FAULTLESS_PLAN));
  }
}

/** Signs in one device at a time, because a new code replaces the account's previous one. */
async function renewExpiredSessions(parents: SimulatedParent[]): Promise<void> {
  for (const { device, deviceIndex, history } of parents) {
    const { status } = await device.getSettledState();
    if (status !== 'signedOut') continue;
    await device.signIn();
    history.recordRequest(deviceIndex);
  }
}

/** The first run can add logs to a photo's record, and its file then waits for that record. */
async function sendPhotoFiles(device: TestDevice): Promise<void> {
  for (let runIndex = 0; runIndex < 2; runIndex += 1) {
    await device.sync();
    await device.session.photoSync.runSync('full');
  }
}

async function readDeviceState({ session }: TestDevice) {
  const { pendingCount, flaggedCount } = await getSyncStatus(session);
  return { pendingCount, flaggedCount, records: await takeSnapshot(session) };
}

/** Runs `schedule` on three devices, asserts that they converge, and returns what was lost. */
export async function runSchedule({ steps, restore }: Schedule, adapter = sendRequest) {
  const history = new SaveHistory();
  const parents = await createParents(history, adapter);
  const devices = parents.map((parent) => parent.device);
  const owner = getItemModulo(devices, 0);

  let restoreHousehold;
  for (const [stepIndex, step] of steps.entries()) {
    if (stepIndex === restore?.backupIndex) {
      restoreHousehold = await backUpHousehold(owner.session.user.householdId);
      history.recordBackup();
    }
    if (stepIndex === restore?.restoreIndex) {
      await restoreHousehold?.();
      history.recordRestore();
    }
    await runStep(parents, step);
    await renewExpiredSessions(parents);
  }

  // The first round empties every outbox, the second sends the files, and the third pulls.
  for (const device of devices) await device.sync('personal');
  for (const device of devices) await sendPhotoFiles(device);
  for (const device of devices) await device.sync();

  const newDevice = await signInAgain(owner);
  const serverState = await readDeviceState(newDevice);
  for (const device of devices) expect(await readDeviceState(device)).toEqual(serverState);

  // Signing out frees each database's WebAssembly memory.
  await Promise.all([...devices, newDevice].map((device) => device.manager.signOut()));
  return { history, losses: listLosses(history, serverState.records) };
}
