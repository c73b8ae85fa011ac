import type { AllergenId, Baby, FoodLog } from '@/lib/types';
import { REACTIONS_BY_SEVERITY } from './schedule';

interface LogHistory {
  latestVersion: FoodLog;
  editorIndexes: Set<number>;
  maxReportedSeverity: number;
  /** The highest severity that a parent saw and then lowered or deleted, or -1. */
  maxRetractedSeverity: number;
}

function getSeverity(log: FoodLog): number {
  return REACTIONS_BY_SEVERITY.indexOf(log.reaction);
}

/** Records what the parents saved, and derives from it what no schedule may lose. */
export class ExpectedState {
  private readonly allergiesByBabyId = new Map<string, AllergenId[]>();
  private readonly historiesByLogId = new Map<string, LogHistory>();

  recordBaby(baby: Baby): void {
    const allergenIds = this.allergiesByBabyId.get(baby.id) ?? [];
    this.allergiesByBabyId.set(baby.id, [...allergenIds, ...baby.knownAllergenIds]);
  }

  /** `shownLog` is the version that the parent saw while editing. */
  recordLog(deviceIndex: number, log: FoodLog, shownLog = log): void {
    const history = this.historiesByLogId.get(log.id);
    const isRetraction = log.deleted || getSeverity(log) < getSeverity(shownLog);
    const retractedSeverity = isRetraction ? getSeverity(shownLog) : -1;

    this.historiesByLogId.set(log.id, {
      latestVersion: log,
      editorIndexes: new Set(history?.editorIndexes).add(deviceIndex),
      maxReportedSeverity: Math.max(history?.maxReportedSeverity ?? 0, getSeverity(log)),
      maxRetractedSeverity: Math.max(history?.maxRetractedSeverity ?? -1, retractedSeverity),
    });
  }

  /** A reaction that a device showed may drop only if some parent saw it and retracted it. */
  assertReactionsKept(previousLogs: FoodLog[], logs: FoodLog[]): void {
    const lostLogs = previousLogs.filter((previous) => {
      const log = logs.find(({ id }) => id === previous.id);
      const retractedSeverity = this.historiesByLogId.get(previous.id)?.maxRetractedSeverity ?? -1;
      return !log || Math.max(getSeverity(log), retractedSeverity) < getSeverity(previous);
    });
    expect(lostLogs).toEqual([]);
  }

  assertBabies(babies: Baby[]): void {
    expect(babies).toHaveLength(this.allergiesByBabyId.size);
    for (const baby of babies) {
      expect(new Set(baby.knownAllergenIds)).toEqual(new Set(this.allergiesByBabyId.get(baby.id)));
    }
  }

  assertLogs(logs: FoodLog[]): void {
    expect(logs).toHaveLength(this.historiesByLogId.size);
    for (const [logId, history] of this.historiesByLogId) {
      expect(logs.find((log) => log.id === logId)).toMatchObject(getGuaranteedFields(history));
    }
  }
}

function getGuaranteedFields(history: LogHistory): Partial<FoodLog> {
  const { id, note } = history.latestVersion;
  const hasUnretractedReaction = history.maxReportedSeverity > history.maxRetractedSeverity;
  return {
    id,
    ...(history.editorIndexes.size === 1 && { note }),
    ...(hasUnretractedReaction && {
      reaction: REACTIONS_BY_SEVERITY[history.maxReportedSeverity],
      deleted: false,
    }),
  };
}
