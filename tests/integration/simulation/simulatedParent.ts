import { selectJson } from '@/db/database';
import type { Baby, FoodLog } from '@/lib/types';
import { listBabies } from '@/services/babyService';
import { buildBaby, buildFoodLog, NOW } from '@tests/support/factories';
import { getItemModulo } from '@tests/support/getItemModulo';
import { listStoredRecords } from '@tests/support/storedRecords';
import type { TestDevice } from '@tests/support/testDevice';
import type { ExpectedState } from './expectedState';
import { REACTIONS_BY_SEVERITY, type Edit } from './schedule';

function raiseReaction(log: FoodLog): FoodLog {
  const nextSeverity = REACTIONS_BY_SEVERITY.indexOf(log.reaction) + 1;
  return { ...log, reaction: REACTIONS_BY_SEVERITY[nextSeverity] ?? log.reaction };
}

/** Makes edits on one device with its own clock, and reports each one to `expectedState`. */
export class SimulatedParent {
  private editCount = 0;
  private shownLogs: FoodLog[] = [];

  constructor(
    readonly device: TestDevice,
    private readonly deviceIndex: number,
    private readonly clockOffsetMs: number,
    private readonly expectedState: ExpectedState,
  ) {}

  async applyEdit(edit: Edit): Promise<void> {
    this.editCount += 1;
    switch (edit.kind) {
      case 'addBaby':
        await this.saveBaby(buildBaby({ id: this.getEditId() }));
        return this.saveLog(buildFoodLog({ id: this.getEditId(), babyId: this.getEditId() }));
      case 'addAllergy': {
        const baby = await this.getBaby(edit.babyIndex);
        const knownAllergenIds = [...new Set(baby.knownAllergenIds).add(edit.allergenId)];
        return this.saveBaby({ ...baby, knownAllergenIds });
      }
      case 'addLog': {
        const { id: babyId } = await this.getBaby(edit.babyIndex);
        return this.saveLog(buildFoodLog({ id: this.getEditId(), babyId }));
      }
      case 'setNote':
        return this.editLog(edit.logIndex, (log) => ({ ...log, note: this.getEditId() }));
      case 'raiseReaction':
        return this.editLog(edit.logIndex, raiseReaction);
      case 'clearReaction':
        return this.editLog(edit.logIndex, (log) => ({ ...log, reaction: 'none' }));
      case 'deleteLog':
        return this.editLog(edit.logIndex, (log) => ({ ...log, deleted: true }));
      case 'setNoteOnQueuedLogs':
        return this.setNoteOnQueuedLogs();
    }
  }

  /** Checks the logs against those of the previous call, before a later edit can mask a loss. */
  async assertShownLogsKept(): Promise<void> {
    const logs = await listStoredRecords(this.device.session, 'foodLogs');
    this.expectedState.assertReactionsKept(this.shownLogs, logs);
    this.shownLogs = logs;
  }

  private async getBaby(babyIndex: number): Promise<Baby> {
    return getItemModulo(await listBabies(this.device.session), babyIndex);
  }

  private async editLog(logIndex: number, changeLog: (log: FoodLog) => FoodLog): Promise<void> {
    const logs = await listStoredRecords(this.device.session, 'foodLogs');
    const visibleLogs = logs.filter((log) => !log.deleted);
    if (visibleLogs.length === 0) return;

    const shownLog = getItemModulo(visibleLogs, logIndex);
    await this.saveLog(changeLog(shownLog), shownLog);
  }

  private async setNoteOnQueuedLogs(): Promise<void> {
    const queuedLogs = await selectJson<FoodLog>(
      this.device.session.database,
      `SELECT data
       FROM outbox
       JOIN food_logs USING (record_key)
       WHERE record_type = 'foodLogs' AND NOT deleted`,
    );
    for (const log of queuedLogs) await this.saveLog({ ...log, note: this.getEditId() });
  }

  private async saveBaby(baby: Baby): Promise<void> {
    await this.device.save({ babies: [{ ...baby, updatedAt: this.getTimestamp() }] });
    this.expectedState.recordBaby(baby);
  }

  private async saveLog(log: FoodLog, shownLog?: FoodLog): Promise<void> {
    await this.device.save({ foodLogs: [{ ...log, updatedAt: this.getTimestamp() }] });
    this.expectedState.recordLog(this.deviceIndex, log, shownLog);
  }

  /** Returns a UUID that is unique to the current edit and the same in every run of a schedule. */
  private getEditId(): string {
    const editNumber = String(this.editCount).padStart(8, '0');
    return `${editNumber}-0000-4000-8000-00000000000${this.deviceIndex}`;
  }

  private getTimestamp(): string {
    return new Date(NOW.getTime() + this.clockOffsetMs + this.editCount * 1000).toISOString();
  }
}
