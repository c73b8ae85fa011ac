import type { AxiosAdapter } from 'axios';
import { selectNextBatch } from '@/db/outboxQueries';
import { hasErrorCode } from '@/lib/apiClient';
import {
  dropRequest,
  dropResponse,
  respondAsProxy,
  respondWithError,
  sendWithInvalidToken,
} from '@tests/support/testNetwork';
import type { Edit, Fault, SyncPlan } from './schedule';
import type { SimulatedParent } from './simulatedParent';

const ADAPTERS_BY_FAULT: Record<Fault, AxiosAdapter | null> = {
  none: null,
  lostRequest: dropRequest,
  lostResponse: dropResponse,
  proxyPage: respondAsProxy(403, '<h1>Forbidden</h1>'),
  401: sendWithInvalidToken,
  429: respondWithError(429, 'rate_limited'),
  500: respondAsProxy(500, ''),
  503: respondWithError(503, 'database_unavailable'),
};

const INJECTED_ERROR_CODES = [
  'network_error',
  'unauthorized',
  'unexpected_response',
  'rate_limited',
  'database_unavailable',
] as const;

/** Runs one sync under `plan`, and restarts the app if the plan killed it. */
export async function runFaultySync(parent: SimulatedParent, plan: SyncPlan): Promise<void> {
  const { device, deviceIndex, history } = parent;
  const { defaultAdapter } = device.network;
  const recordCompleteSync = history.startSync(deviceIndex);
  const hasCrashed = injectFaults(parent, plan);
  let hasFailed = false;
  try {
    await device.sync();
  } catch (error) {
    const isInjected = INJECTED_ERROR_CODES.some((code) => hasErrorCode(error, code));
    if (!isInjected && !hasCrashed()) throw error;
    hasFailed = true;
  }
  device.databaseStore.onStatement = undefined;
  device.network.defaultAdapter = defaultAdapter;

  if (hasCrashed()) await device.restart();
  else if (!hasFailed && !(await selectNextBatch(device.session.database, 1))) recordCompleteSync();
}

/** Returns a function that tells whether the planned crash has happened. */
function injectFaults(parent: SimulatedParent, plan: SyncPlan): () => boolean {
  const { network, databaseStore } = parent.device;
  const { defaultAdapter } = network;
  const crashStatementIndex = plan.crashStatementIndex ?? Infinity;
  let statementCount = 0;
  let requestCount = 0;

  function countStatement(): void {
    if (statementCount++ === crashStatementIndex) void databaseStore.closeConnections();
  }

  /** The crash is suspended for the edit, because only a completed save must survive. */
  async function handleResponse(edit: Edit | undefined): Promise<void> {
    parent.history.recordRequest(parent.deviceIndex);
    if (!edit || statementCount > crashStatementIndex) return;
    databaseStore.onStatement = undefined;
    await parent.applyEdit(edit);
    databaseStore.onStatement = countStatement;
  }

  databaseStore.onStatement = countStatement;
  network.defaultAdapter = (config) => {
    const requestIndex = requestCount++;
    const adapter = ADAPTERS_BY_FAULT[plan.faults[requestIndex] ?? 'none'] ?? defaultAdapter;
    parent.history.recordRequest(parent.deviceIndex);
    return adapter(config).finally(() => handleResponse(plan.inFlightEdits[requestIndex]));
  };
  return () => statementCount > crashStatementIndex;
}
