import type { AllergenId } from '@/lib/types';
import type { LabelEntry } from './labelIndex';
import type { LabelToken } from './labelTokens';

/** A statement is "Contains: milk" or "less than 2% of", and a precaution is "may contain". */
type LabelSection = 'ingredients' | 'statement' | 'precaution';

/** One occurrence of a term in a label. */
export type Mention = {
  entry: LabelEntry;
  text: string;
  isPrecautionary: boolean;
  isTrace: boolean;
  /** The mention before it in the same list item: the sunflower of "sunflower lecithin". */
  previous: Mention | null;
  /** The list that holds it. */
  list: MentionList;
  /** The list in brackets after it. */
  sublist: MentionList | null;
};

/** The whole label, or the text between a pair of brackets. */
type MentionList = {
  parent: MentionList | null;
  /** The mention before the opening bracket. */
  head: Mention | null;
  mentions: Mention[];
  /** The allergens that it and its nested lists declare. */
  allergenIds: Set<AllergenId>;
  hasSeparator: boolean;
  hasUnknownWord: boolean;
  /** It names only a part of its head, as in "(contains milk)" and "(including almonds)". */
  isPartial: boolean;
  section: LabelSection;
  lastItemMention: Mention | null;
};

export function listMentions(tokens: LabelToken[]): Mention[] {
  const mentions: Mention[] = [];
  let list = openList(null);
  for (const token of tokens) {
    if (token.kind === 'openingBracket') list = openList(list);
    else if (token.kind === 'closingBracket') list = closeList(list);
    else if (!('entry' in token)) applyMarker(list, token.kind);
    else if (token.entry.group !== 'descriptor') mentions.push(addMention(list, token));
  }
  return mentions;
}

function openList(parent: MentionList | null): MentionList {
  return {
    parent,
    head: parent?.lastItemMention ?? null,
    mentions: [],
    allergenIds: new Set(),
    hasSeparator: false,
    hasUnknownWord: false,
    isPartial: false,
    section: parent?.section ?? 'ingredients',
    lastItemMention: null,
  };
}

/** Returns the enclosing list. A closing bracket without an opening one changes nothing. */
function closeList(list: MentionList): MentionList {
  const { parent, head } = list;
  if (!parent) return list;
  if (head && list.mentions.length > 0) head.sublist ??= list;
  list.allergenIds.forEach((allergenId) => parent.allergenIds.add(allergenId));
  return parent;
}

function applyMarker(list: MentionList, kind: LabelToken['kind']): void {
  if (kind === 'number') return;
  list.lastItemMention = null;
  if (kind === 'separator') list.hasSeparator = true;
  if (kind === 'sentenceEnd') list.section = list.parent?.section ?? 'ingredients';
  if (kind === 'ingredients' || kind === 'statement' || kind === 'precaution') list.section = kind;
  const startsWithNote =
    (kind === 'statement' || kind === 'precaution') && list.mentions.length === 0;
  if (kind === 'example' || startsWithNote) list.isPartial = true;
  if (kind === 'unknown') list.hasUnknownWord = true;
}

function addMention(
  list: MentionList,
  { kind, entry, text }: Extract<LabelToken, { entry: LabelEntry }>,
): Mention {
  const previous = list.lastItemMention;
  // As in "soybean oil", "almond extract" and "wheat syrup".
  if (previous && (entry.group === 'additive' || entry.group === 'sugar')) previous.isTrace = true;

  const isPrecautionary = list.section === 'precaution';
  const isTrace =
    entry.group === 'additive' ||
    entry.isLowInAllergenProtein ||
    kind === 'guess' ||
    list.section !== 'ingredients' ||
    list.head?.entry.group === 'sugar' ||
    list.head?.isTrace === true;
  const mention = { entry, text, isPrecautionary, isTrace, previous, list, sublist: null };

  list.mentions.push(mention);
  list.lastItemMention = mention;
  if (!isPrecautionary) entry.allergenIds.forEach((allergenId) => list.allergenIds.add(allergenId));
  return mention;
}
