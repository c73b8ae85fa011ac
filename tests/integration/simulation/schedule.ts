import * as fc from 'fast-check';
import { ACTIONS, type ActionName } from './actions';

const FAULTS = ['lostRequest', 'lostResponse', 'proxyPage', '401', '429', '500', '503'] as const;

export type Fault = (typeof FAULTS)[number] | 'none';

export interface Edit {
  action: ActionName;
  /** Selects among the records that the device holds, modulo their count. */
  targetIndex: number;
  /** Selects the entered value, modulo the count of options. */
  valueIndex: number;
}

export interface SyncPlan {
  /** What happens to each request of the sync, in order. Later requests succeed. */
  faults: Fault[];
  /** What the parent saves while each request is in flight, in order. */
  inFlightEdits: Edit[];
  /** The app is killed before the SQL statement with this index, and restarted. */
  crashStatementIndex: number | null;
}

export type Step =
  | { kind: 'edit' | 'editAcrossSync'; deviceIndex: number; edit: Edit }
  | { kind: 'sync'; deviceIndex: number; plan: SyncPlan }
  | { kind: 'concurrentSync'; plan: SyncPlan };

export interface Schedule {
  steps: Step[];
  /** The server is backed up before the first of these steps, and restored before the second. */
  restore: { backupIndex: number; restoreIndex: number } | null;
}

export const FAULTLESS_PLAN: SyncPlan = {
  faults: [],
  inFlightEdits: [],
  crashStatementIndex: null,
};

function withWeight<Value>(weight: number, arbitrary: fc.Arbitrary<Value>) {
  return { weight, arbitrary };
}

// Indexes are small, so that devices often edit the same record.
const index = fc.nat(2);

const edit: fc.Arbitrary<Edit> = fc.record({
  action: fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])),
  targetIndex: fc.oneof(withWeight(2, fc.constant(0)), withWeight(1, index)),
  valueIndex: fc.nat(59),
});

const faultyPlan: fc.Arbitrary<SyncPlan> = fc.record({
  faults: fc.array(
    fc.oneof(fc.constant('none'), fc.constant('lostResponse'), fc.constantFrom(...FAULTS)),
    { maxLength: 3 },
  ),
  inFlightEdits: fc.array(edit, { maxLength: 2 }),
  crashStatementIndex: fc.oneof(withWeight(3, fc.constant(null)), withWeight(1, fc.nat(30))),
});

const plan = fc.oneof(withWeight(2, faultyPlan), withWeight(1, fc.constant(FAULTLESS_PLAN)));

const step: fc.Arbitrary<Step> = fc.oneof(
  withWeight(7, fc.record({ kind: fc.constant('edit'), deviceIndex: index, edit })),
  withWeight(1, fc.record({ kind: fc.constant('editAcrossSync'), deviceIndex: index, edit })),
  withWeight(4, fc.record({ kind: fc.constant('sync'), deviceIndex: index, plan })),
  withWeight(1, fc.record({ kind: fc.constant('concurrentSync'), plan })),
);

const restore = fc.record({
  backupIndex: fc.nat(9),
  restoreIndex: fc.integer({ min: 10, max: 19 }),
});

export const scheduleArbitrary: fc.Arbitrary<Schedule> = fc.noBias(
  fc.record({
    steps: fc.array(step, { minLength: 20, maxLength: 40, size: 'max' }),
    restore: fc.oneof(withWeight(2, fc.constant(null)), withWeight(1, restore)),
  }),
);
