import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type {
  ContentInputs,
  ContentType,
  EditableItem,
  ItemKey,
  StoredItem,
} from '../../content/contentTypes.js';
import type { Queryable } from '../../db/pool.js';
import type { Tone } from '../components/Badge.js';
import type { Fields, TextField } from '../forms/fields.js';
import type { DraftOf, FieldsFor } from '../forms/schemaFields.js';

/** The server assigns an item's id, and its list changes its position. */
type EditedInput<Type extends ContentType> = Omit<ContentInputs[Type], 'id' | 'dayIndex' | 'order'>;

/** The form of each type. A schema field without a matching control fails to compile. */
export type ItemFields = {
  [Type in ContentType]: FieldsFor<EditedInput<Type>> & { id?: TextField };
};

/** The parsed form of each type, which may be incomplete or invalid. */
export type ItemDrafts = { [Type in ContentType]: DraftOf<EditedInput<Type>> };

interface ItemContext<Type extends ContentType> {
  client: Queryable;
  /** Null for a new item. */
  stored: EditableItem<Type> | null;
}

export interface ItemSummary {
  tile: Child;
  details: string[];
}

/** Everything that distinguishes one content type in the shared list, form and save code. */
export interface ContentDefinition<Type extends ContentType = ContentType> {
  type: Type;
  label: string;
  noun: string;
  description: string;
  icon: string;
  tone: Tone;
  emptyPictureId: string;
  /** The list's filters besides search, status and review. */
  filters: Fields;
  /** The values of a new item's form. Null for a type whose items are fixed. */
  initialValues: Partial<ItemDrafts[Type]> | null;
  /** What archiving or unpublishing means for parents. Null for a type that stays published. */
  withdrawalWarning: string | null;
  summarizeItem(item: StoredItem<Type>): ItemSummary;
  loadFields(context: ItemContext<Type>): ItemFields[Type] | Promise<ItemFields[Type]>;
  /** Supplies the authored fields that the form leaves open. */
  deriveFields?(
    draft: ItemDrafts[Type],
    context: ItemContext<Type>,
  ): Partial<ContentInputs[Type]> | Promise<Partial<ContentInputs[Type]>>;
  renderPreview(
    draft: ItemDrafts[Type],
    context: ItemContext<Type>,
  ): JSX.Element | Promise<JSX.Element>;
}

export function getItemPath({ type, id }: ItemKey): string {
  return `/admin/${type}/${id}`;
}
