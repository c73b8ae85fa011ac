import { normalizeCell } from './layout';
import { parseLiking } from './valueWords';

/** A spreadsheet app saves a checkbox as TRUE or FALSE in its own language. */
export const NO_PATTERN = /^(no|n|nope|false|non|faux|nein|falsch|nee|onwaar|nao|falso)$/;
export const YES_PATTERN = /^(yes|y|true|oui|vrai|ja|wahr|waar|si|verdadero|[✓✔✅]\uFE0F?)$/;

const QUALIFIERS = '( (allergic|adverse|bad|visible|obvious|signs? of( an?)?))*';
const SUBJECT = '( (reactions?|issues?|problems?|symptoms?|concerns?|allerg(y|ies)|rash|hives))?';
const SUFFIX = '( (noted|noticed|observed|seen|so far|yet|at all))?';
const NO_REACTION_PATTERNS = [
  NO_PATTERN,
  new RegExp(`^(no|none|nothing)${QUALIFIERS}${SUBJECT}${SUFFIX}$`),
  /^(—*|nil|0|n ?a|ok|okay|fine|all (good|fine|clear)|safe|pass(ed)?|not allergic)$/,
  /^(well )?tolerated( well)?$/,
  /^(rien|ras|nada|aucune|keine|ninguna|geen|(aucune|pas de|keine|ninguna|sin|geen) rea[ck]\w+)$/,
];

/** Returns the parts of a reaction cell that say more than "no". */
export function listStatements(cell: string): string[] {
  return cell
    .split(/[,;\n]|[.!] | [-–—] /)
    .map(normalizeCell)
    .filter((text) => !NO_REACTION_PATTERNS.some((pattern) => pattern.test(text)));
}

/** A cell of only "!" or "*" marks a reaction, although it has no words. */
export function describesReaction(cell: string): boolean {
  return /^[!*]+$/.test(cell) || listStatements(cell).some((text) => parseLiking(text) === null);
}

/** Reads a cell of a column such as "Tolerated?" or "No reaction", in which "no" is the reaction. */
export function deniesTolerance(cell: string): boolean {
  return (
    cell === '0' ||
    NO_PATTERN.test(normalizeCell(cell)) ||
    listStatements(cell).some(
      (text) => !/^[x1]$/.test(text) && !YES_PATTERN.test(text) && parseLiking(text) === null,
    )
  );
}
