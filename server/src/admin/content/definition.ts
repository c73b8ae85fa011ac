import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { ContentInputs, ContentType, StoredItem } from '../../content/contentTypes.js';
import type { Queryable } from '../../db/pool.js';
import type { Tone } from '../components/Badge.js';
import type { Fields, FormSection, FormValues } from '../forms/fields.js';

interface ItemContext<Type extends ContentType> {
  client: Queryable;
  /** Null for a new item. */
  stored: StoredItem<Type> | null;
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
  initialValues: object | null;
  /** What archiving means for parents. Null for a type that cannot be archived. */
  archiveWarning: string | null;
  summarizeItem(item: StoredItem<Type>): { tile: Child; details: string[] };
  loadSections(context: ItemContext<Type>): FormSection[] | Promise<FormSection[]>;
  /** Supplies the authored fields that the form leaves open. */
  deriveFields?(
    values: FormValues,
    context: ItemContext<Type>,
  ): Partial<ContentInputs[Type]> | Promise<Partial<ContentInputs[Type]>>;
  /** `values` may be incomplete or invalid. */
  renderPreview(values: FormValues, context: ItemContext<Type>): JSX.Element | Promise<JSX.Element>;
}

export function getItemPath(type: ContentType, id: string): string {
  return `/admin/${type}/${id}`;
}
