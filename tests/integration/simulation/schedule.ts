import * as fc from 'fast-check';
import type { AllergenId, Reaction } from '@/lib/types';

export const REACTIONS_BY_SEVERITY: Reaction[] = ['none', 'mild', 'moderate', 'severe'];

const FAULTS = ['lostRequest', 'lostResponse', '401', '429', '500', '503'] as const;

export type Fault = (typeof FAULTS)[number] | 'none';

/** An index selects among the records that the editing device holds, modulo their count. */
export type Edit =
  | { kind: 'addBaby' }
  | { kind: 'addAllergy'; babyIndex: number; allergenId: AllergenId }
  | { kind: 'addLog'; babyIndex: number }
  | { kind: 'setNote' | 'raiseReaction' | 'clearReaction' | 'deleteLog'; logIndex: number }
  | { kind: 'setNoteOnQueuedLogs' };

export interface SyncPlan {
  /** What happens to each request of the sync, in order. Later requests succeed. */
  faults: Fault[];
  /** What the parent saves while each request is in flight, in order. */
  inFlightEdits: Edit[];
  /** The app is killed before the SQL statement with this index, and restarted. */
  crashStatementIndex: number | null;
}

export type Step =
  | { kind: 'edit'; deviceIndex: number; edit: Edit }
  | { kind: 'sync'; deviceIndex: number; plan: SyncPlan }
  | { kind: 'concurrentSync'; plan: SyncPlan };

// Indexes are small, so that devices often edit the same record.
const index = fc.nat(2);
const allergenId = fc.constantFrom('egg', 'milk', 'peanut', 'sesame');

function withWeight<Value>(weight: number, arbitrary: fc.Arbitrary<Value>) {
  return { weight, arbitrary };
}

const edit: fc.Arbitrary<Edit> = fc.oneof(
  withWeight(1, fc.record({ kind: fc.constant('addBaby') })),
  withWeight(2, fc.record({ kind: fc.constant('addAllergy'), babyIndex: index, allergenId })),
  withWeight(3, fc.record({ kind: fc.constant('addLog'), babyIndex: index })),
  withWeight(6, fc.record({ kind: fc.constant('setNote'), logIndex: index })),
  withWeight(4, fc.record({ kind: fc.constant('raiseReaction'), logIndex: index })),
  withWeight(1, fc.record({ kind: fc.constant('clearReaction'), logIndex: index })),
  withWeight(1, fc.record({ kind: fc.constant('deleteLog'), logIndex: index })),
);

const inFlightEdit = fc.oneof(edit, fc.constant<Edit>({ kind: 'setNoteOnQueuedLogs' }));

const plan: fc.Arbitrary<SyncPlan> = fc.record({
  faults: fc.array(fc.oneof(fc.constant('none'), fc.constantFrom(...FAULTS)), { maxLength: 3 }),
  inFlightEdits: fc.array(inFlightEdit, { maxLength: 2 }),
  crashStatementIndex: fc.oneof(withWeight(3, fc.constant(null)), withWeight(1, fc.nat(30))),
});

const step: fc.Arbitrary<Step> = fc.oneof(
  withWeight(6, fc.record({ kind: fc.constant('edit'), deviceIndex: index, edit })),
  withWeight(4, fc.record({ kind: fc.constant('sync'), deviceIndex: index, plan })),
  withWeight(1, fc.record({ kind: fc.constant('concurrentSync'), plan })),
);

export const scheduleArbitrary = fc.array(step, { minLength: 20, maxLength: 40, size: 'max' });
