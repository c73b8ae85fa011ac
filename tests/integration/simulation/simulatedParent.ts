import { ValidationError } from '@/lib/validationError';
import { NOW } from '@tests/support/factories';
import { getItemModulo } from '@tests/support/getItemModulo';
import type { TestDevice } from '@tests/support/testDevice';
import { ACTIONS } from './actions';
import { takeSnapshot, type SaveHistory } from './saveHistory';
import type { Edit } from './schedule';

/** Makes edits on one device with its own clock, and records each one in `history`. */
export class SimulatedParent {
  private editCount = 0;

  constructor(
    readonly device: TestDevice,
    readonly deviceIndex: number,
    private readonly clockOffsetMs: number,
    readonly history: SaveHistory,
  ) {}

  /** `runWhileOpen` runs between the opening of the edit's form and its save. */
  async applyEdit(edit: Edit, runWhileOpen?: () => Promise<void>): Promise<void> {
    const { session } = this.device;
    this.editCount += 1;
    let before = await takeSnapshot(session);

    try {
      await ACTIONS[edit.action]({
        session,
        now: new Date(NOW.getTime() + this.clockOffsetMs + this.editCount * 1000),
        text: `<${this.deviceIndex}.${this.editCount}>`,
        pickTarget: (items) => getItemModulo(items, edit.targetIndex),
        pickValue: (options) => getItemModulo(options, edit.valueIndex),
        async waitForInput() {
          if (!runWhileOpen) return;
          await runWhileOpen();
          before = await takeSnapshot(session);
        },
      });
    } catch (error) {
      // A random edit can be invalid, such as a meal without foods.
      if (!(error instanceof ValidationError)) throw error;
    }
    this.history.recordSave(this.deviceIndex, edit.action, before, await takeSnapshot(session));
  }
}
