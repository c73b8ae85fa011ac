import { sortByKeys } from '@/utils/collections';
import { parseDateText } from '@/domain/imports/dateText';
import { getCell, normalizeCell } from './layout';

/** A header has the role of the first pattern that it matches. */
const ROLE_PATTERNS = [
  [
    'tolerance',
    /^(no (allergic )?(reactions?|symptoms|issues)|(reaction|symptom) free|(well )?tolerated( well)?)\??( y(es)? no?)?$/,
  ],
  ['other', /\b(risk|until|common)\b/],
  ['reactionNote', /react.*\b(notes?|comments?)\b|\b(notes?|comments?)\b.*react/],
  [
    'reaction',
    /rea[ck][tc]ion|\breact|allerg(y|ic|ies?)\b|symptom|side effect|\b(severity|rash|hives|swelling|vomit\w*|signs|issues?|problems?|response|results?|outcome)\b|^how did/,
  ],
  ['other', /\b(birth|born|birthday|dob|age|group|category|allergens?|id)\b/],
  ['note', /\b(not[ea]s?|notizen|details)\b|comment|remar|observation/],
  ['liking', /\b(like[ds]?|liking|loved?|rating|opinion|preference|verdict|enjoy\w*|aime)\b/],
  ['amount', /\b(amount|quantity|quantite|how much|portion)\b/],
  ['form', /\b(texture|preparation|form)\b/],
  ['time', /^(meal ?)?(time( of day| eaten)?|hour|heure|uhrzeit|hora)$/],
  ['date', /\b(date|day|when|datetime|timestamp|datum|fecha|jour)\b/],
  [
    'food',
    /\b(foods?|solids?|ingredients?|items?|dish|menu|alimento?s?|essen|lebensmittel)\b|^(what|ate)\b/,
  ],
  ['child', /^(baby|child|kid|twin|name|who|enfant|bebe|prenom)s?( name)?\??$/],
] as const;

export type ColumnRole = Exclude<(typeof ROLE_PATTERNS)[number][0], 'reactionNote'>;

/** "Reaction notes" holds the reactions only if no other column does. */
export function listColumnRoles(headers: string[]): ColumnRole[] {
  const roles = headers
    .map(normalizeCell)
    .map((header) => ROLE_PATTERNS.find(([, pattern]) => pattern.test(header))?.[0] ?? 'other');
  const reactionNoteRole = roles.includes('reaction') ? 'note' : 'reaction';
  return roles.map((role) => (role === 'reactionNote' ? reactionNoteRole : role));
}

export function listRoleColumns(roles: ColumnRole[], role: ColumnRole): number[] {
  return roles.flatMap((other, index) => (other === role ? index : []));
}

/** Returns -1 if there is none. The cells decide, since "Day" can hold "Monday" and "Tried" a date. */
export function findDateColumn(headers: string[], sampleRows: string[][]): number {
  // A form's "Timestamp" is the time of the entry, not that of the meal.
  const namedIndexes = sortByKeys(listRoleColumns(listColumnRoles(headers), 'date'), (index) => [
    Number(/timestamp/i.test(getCell(headers, index))),
  ]);
  const otherIndexes = headers.flatMap((header, index) =>
    /birth|born|dob/i.test(header) ? [] : index,
  );
  const hasDates = (index: number): boolean =>
    sampleRows.some((cells) => parseDateText(getCell(cells, index)));
  return [...namedIndexes, ...otherIndexes].find(hasDates) ?? namedIndexes[0] ?? -1;
}

/** Returns undefined unless exactly one column is named for the food. */
export function findFoodColumn(headers: string[]): number | undefined {
  const indexes = listRoleColumns(listColumnRoles(headers), 'food');
  const exactIndexes = indexes.filter((index) => /^foods?$/i.test(getCell(headers, index)));
  return [exactIndexes, indexes].find((list) => list.length === 1)?.[0];
}
