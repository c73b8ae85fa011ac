import { writeLocalChanges } from '@/db/recordWrites';
import { selectShoppingRecords } from '@/db/shoppingQueries';
import { buildFoodIndex } from '@/domain/foods/foodIndex';
import type { PlanContext } from '@/domain/planning/planContext';
import { buildHouseholdList, type HouseholdList } from '@/domain/shopping/householdList';
import type { PlannedLine, ShoppingLine, TextMatchers } from '@/domain/shopping/lines';
import {
  createTypedItem,
  splitItems,
  validateItemDraft,
  validateItemList,
  type RecordValues,
} from '@/domain/shopping/typedItems';
import type { ShoppingRecord, Stock } from '@/lib/types';
import { getLabelIndex } from '@/services/labelService';
import { loadPlanContext } from '@/services/planContextService';
import { runRecordTransaction, saveRecords } from '@/services/recordService';
import type { Session } from '@/services/session';
import { indexBy } from '@/utils/collections';
import { assertValid } from '@/utils/validation';

export type LoadedList = HouseholdList & { isContentMissing: boolean };

/** The changed items as they were before an edit. `restoreTypedItems` takes them. */
export type ItemsUndo = RecordValues[];

const NO_MATCHERS: TextMatchers = { foodIndexes: [], labelIndex: null };

export async function loadHouseholdList(session: Session, now: Date): Promise<LoadedList> {
  const context = await loadPlanContext(session, now);
  const records = await selectShoppingRecords(session.database);
  const hasTypedItems = records.some(({ text }) => text !== null);
  const matchers = context && hasTypedItems ? await loadMatchers(session, context) : NO_MATCHERS;
  return { ...buildHouseholdList(context, records, matchers), isContentMissing: context === null };
}

/** A tick of a planned line records the amount that `line` showed, whatever the plan needs by now. */
export async function setLineChecked(
  session: Session,
  line: ShoppingLine,
  isChecked: boolean,
  now: Date,
): Promise<void> {
  if (line.type === 'typed') {
    await setItemStatus(session, [line.id], isChecked ? 'checked' : 'open', now);
  } else {
    const { checkedStock, uncheckedStock } = line.coverage;
    await saveStock(session, line, isChecked ? checkedStock : uncheckedStock, now);
  }
}

/** Forgets every tick of the line. */
export function clearStock(session: Session, line: PlannedLine, now: Date): Promise<void> {
  return saveStock(session, line, null, now);
}

/** An item that is on the list already is unticked, and not added twice. */
export async function addTypedItems(session: Session, text: string, now: Date): Promise<ItemsUndo> {
  assertValid(validateItemList({ text }));
  const items = splitItems(text).map((entry) => createTypedItem(entry, 'open'));
  return changeTypedItems(session, () => items, now);
}

/** A name that another item has joins the two, ticked only if both were. */
export async function renameTypedItem(
  session: Session,
  id: string,
  text: string,
  now: Date,
): Promise<ItemsUndo> {
  assertValid(validateItemDraft({ text }));
  const renamed = createTypedItem(text, 'open');
  return changeTypedItems(
    session,
    (records) => {
      const items = records.filter((record) => record.id === id || record.id === renamed.id);
      const isChecked = items.length > 0 && items.every(({ status }) => status === 'checked');
      return [
        ...items.filter((item) => item.id !== renamed.id).map(markDeleted),
        { ...renamed, status: isChecked ? 'checked' : 'open' },
      ];
    },
    now,
  );
}

export function deleteTypedItems(session: Session, ids: string[], now: Date): Promise<ItemsUndo> {
  return setItemStatus(session, ids, 'deleted', now);
}

export async function restoreTypedItems(
  session: Session,
  undo: ItemsUndo,
  now: Date,
): Promise<void> {
  await changeTypedItems(session, () => undo, now);
}

function saveStock(
  session: Session,
  { id }: PlannedLine,
  stock: Stock | null,
  now: Date,
): Promise<void> {
  const updatedAt = now.toISOString();
  return saveRecords(session, {
    shoppingItems: [{ id, text: null, status: 'open', stock, updatedAt }],
  });
}

function setItemStatus(
  session: Session,
  ids: string[],
  status: ShoppingRecord['status'],
  now: Date,
): Promise<ItemsUndo> {
  return changeTypedItems(
    session,
    (records) => records.filter(({ id }) => ids.includes(id)).map((item) => ({ ...item, status })),
    now,
  );
}

function changeTypedItems(
  session: Session,
  buildItems: (records: ShoppingRecord[]) => RecordValues[],
  now: Date,
): Promise<ItemsUndo> {
  return runRecordTransaction(session, async (transaction) => {
    const records = await selectShoppingRecords(transaction);
    const recordsById = indexBy(records, ({ id }) => id);
    const items = buildItems(records);
    const shoppingItems = items.map((item) => ({ ...item, updatedAt: now.toISOString() }));
    await writeLocalChanges(transaction, { shoppingItems });
    return items.map((item) => recordsById.get(item.id) ?? markDeleted(item));
  });
}

function markDeleted(item: RecordValues): RecordValues {
  return { ...item, status: 'deleted' };
}

async function loadMatchers(
  session: Session,
  { catalog, foodsById }: PlanContext,
): Promise<TextMatchers> {
  const libraryIndex = buildFoodIndex(foodsById);
  const customIndex = buildFoodIndex(new Map([...catalog].filter(([, food]) => food.custom)));
  return { foodIndexes: [customIndex, libraryIndex], labelIndex: await getLabelIndex(session) };
}
