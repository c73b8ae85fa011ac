import { MAX_ITEM_TEXT_LENGTH } from '@shared/shoppingRecords';
import { splitFoodList } from '@/domain/foods/foodList';
import type { ShoppingRecord } from '@/lib/types';
import { normalizeText } from '@shared/words';
import { countCharacters, sanitizeText } from '@/utils/text';
import { collectFieldErrors, type FieldErrors } from '@/utils/validation';

const MAX_LIST_TEXT_LENGTH = 2000;

export type ItemDraft = { text: string };

/** The fields of a record that an edit sets. */
export type RecordValues = Omit<ShoppingRecord, 'updatedAt'>;

/** Texts that differ only in case, accents or spacing have the same id, on every phone. */
export function createTypedItem(typedText: string, status: ShoppingRecord['status']): RecordValues {
  const text = sanitizeText(typedText).replace(/\s+/g, ' ');
  return { id: `text:${normalizeText(text)}`, text, status, stock: null };
}

/** Commas and line breaks separate items. */
export function splitItems(text: string): string[] {
  return splitFoodList(sanitizeText(text)).filter((entry) => normalizeText(entry) !== '');
}

export function validateItemDraft({ text }: ItemDraft): FieldErrors<ItemDraft> {
  return collectFieldErrors<ItemDraft>({ text: findTextError(text) });
}

/** For the text of one or more new items. */
export function validateItemList({ text }: ItemDraft): FieldErrors<ItemDraft> {
  if (text.length > MAX_LIST_TEXT_LENGTH) {
    return { text: `Add up to ${MAX_LIST_TEXT_LENGTH} characters at a time.` };
  }
  const entries = splitItems(text);
  return validateItemDraft({ text: entries.find(findTextError) ?? entries[0] ?? '' });
}

function findTextError(text: string): string | undefined {
  const normalizedText = normalizeText(sanitizeText(text));
  if (normalizedText === '') return 'Enter what to buy.';
  if (Math.max(countCharacters(text), countCharacters(normalizedText)) > MAX_ITEM_TEXT_LENGTH) {
    return `An item can have up to ${MAX_ITEM_TEXT_LENGTH} characters.`;
  }
  return undefined;
}
