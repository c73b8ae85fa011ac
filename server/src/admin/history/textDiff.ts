import { splitLines } from '../../shared/lines.js';
import { listHunks } from '../forms/hunks.js';

export interface DiffPart {
  kind: 'kept' | 'removed' | 'added';
  text: string;
}

/** A word, a number such as 0.25 or 1/2, or a punctuation mark, with the spaces before it. */
const TOKEN_PATTERN = /\s*(?:[\p{L}\p{M}\p{N}]+(?:[.,/’'][\p{L}\p{N}]+)*|\S)/gu;

function diffWords(beforeText: string, afterText: string): DiffPart[] {
  const before = beforeText.match(TOKEN_PATTERN) ?? [];
  const after = afterText.match(TOKEN_PATTERN) ?? [];
  const trimTokens = (tokens: string[]): string[] => tokens.map((token) => token.trim());
  const parts: DiffPart[] = [];
  let keptStart = 0;
  for (const hunk of listHunks(trimTokens(before), trimTokens(after))) {
    parts.push(
      { kind: 'kept', text: after.slice(keptStart, hunk.afterStart).join('') },
      { kind: 'removed', text: before.slice(hunk.beforeStart, hunk.beforeEnd).join('') },
      { kind: 'added', text: after.slice(hunk.afterStart, hunk.afterEnd).join('') },
    );
    keptStart = hunk.afterEnd;
  }
  parts.push({ kind: 'kept', text: after.slice(keptStart).join('') });
  return parts.filter(({ text }) => text !== '');
}

/** Returns each run of changed lines, compared word by word. Unchanged lines are left out. */
export function diffText(beforeText: string, afterText: string): DiffPart[][] {
  const before = splitLines(beforeText);
  const after = splitLines(afterText);
  return listHunks(before, after).map((hunk) =>
    diffWords(
      before.slice(hunk.beforeStart, hunk.beforeEnd).join('\n'),
      after.slice(hunk.afterStart, hunk.afterEnd).join('\n'),
    ),
  );
}
