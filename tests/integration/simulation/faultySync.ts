import type { AxiosAdapter } from 'axios';
import { hasErrorCode } from '@/lib/apiClient';
import {
  dropRequest,
  dropResponse,
  respondWithError,
  sendRequest,
  sendWithInvalidToken,
} from '@tests/support/testNetwork';
import type { Edit, Fault, SyncPlan } from './schedule';
import type { SimulatedParent } from './simulatedParent';

const ADAPTERS_BY_FAULT: Record<Fault, AxiosAdapter> = {
  none: sendRequest,
  lostRequest: dropRequest,
  lostResponse: dropResponse,
  401: sendWithInvalidToken,
  429: respondWithError(429),
  500: respondWithError(500),
  503: respondWithError(503),
};

const INJECTED_ERROR_CODES = ['network_error', 'unauthorized', 'unexpected_response'] as const;

/** Runs one sync under `plan`, and restarts the app if the plan killed it. */
export async function runFaultySync(parent: SimulatedParent, plan: SyncPlan): Promise<void> {
  const { device } = parent;
  const hasCrashed = injectFaults(parent, plan);
  try {
    await device.sync();
  } catch (error) {
    const isInjected = INJECTED_ERROR_CODES.some((code) => hasErrorCode(error, code));
    if (!isInjected && !hasCrashed()) throw error;
  }
  device.databaseStore.onStatement = undefined;
  device.network.setOnline(true);

  if (hasCrashed()) await device.restart();
}

/** Returns a function that tells whether the planned crash has happened. */
function injectFaults(parent: SimulatedParent, plan: SyncPlan): () => boolean {
  const { network, databaseStore } = parent.device;
  const crashStatementIndex = plan.crashStatementIndex ?? Infinity;
  let statementCount = 0;
  let requestCount = 0;

  function countStatement(): void {
    if (statementCount++ === crashStatementIndex) void databaseStore.closeConnections();
  }

  /** The crash is suspended for the edit, because only a completed save must survive. */
  async function applyInFlightEdit(edit: Edit): Promise<void> {
    databaseStore.onStatement = undefined;
    await parent.applyEdit(edit);
    databaseStore.onStatement = countStatement;
  }

  databaseStore.onStatement = countStatement;
  network.defaultAdapter = (config) => {
    const requestIndex = requestCount++;
    const response = ADAPTERS_BY_FAULT[plan.faults[requestIndex] ?? 'none'](config);
    const edit = plan.inFlightEdits[requestIndex];
    return edit ? response.finally(() => applyInFlightEdit(edit)) : response;
  };
  return () => statementCount > crashStatementIndex;
}
