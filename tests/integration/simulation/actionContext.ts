import type { Session } from '@/services/session';

export interface ActionContext {
  session: Session;
  now: Date;
  /** A text that no other edit enters, and that contains no other edit's text. */
  text: string;
  pickTarget: <Item>(items: Item[]) => Item;
  pickValue: <const Item>(options: Item[]) => Item;
  /** Stands for the time that a form is open, in which a sync may run. */
  waitForInput: () => Promise<void>;
}

/** One thing that a parent does, through the service that the screen calls. */
export type Action = (context: ActionContext) => Promise<unknown>;

export const confirmAlways = () => Promise.resolve(true);
