import type { PhraseIndex } from '../../shared/phraseIndex.js';
import type { Word } from '../../shared/phraseTokens.js';
import { getWordStem } from '../../shared/words.js';

/** These also mean their food inside a longer word, such as "peanutbutter". */
const DISTINCTIVE_WORDS = `peanut almond cashew hazelnut walnut pecan pistachio macadamia sesame
  tahini yogurt yoghurt cheddar parmesan mozzarella shrimp prawn`.split(/\s+/);

/** Most words of a sentence are not terms, so only foods with few English neighbors are corrected. */
const CORRECTED_WORDS = [
  ...DISTINCTIVE_WORDS,
  ...'honey milk butter cheese wheat salmon'.split(' '),
];

/** The stems of English words that are one edit from a corrected word. */
const NEIGHBOR_STEMS = new Set(
  `hone honed homey hokey mil mild mile mill milky batter better bitter butler buttery what salon
  cheesy cashed pawn tahiti`.split(/\s+/),
);

/** An edit adds, removes or replaces a letter, or swaps two. The initials must be equal. */
function isOneEditApart(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  if (index === 0) return false;
  const [firstRest, secondRest] = [first.slice(index), second.slice(index)];
  return (
    firstRest.slice(1) === secondRest ||
    firstRest === secondRest.slice(1) ||
    firstRest.slice(1) === secondRest.slice(1) ||
    firstRest.replace(/^(.)(.)/, '$2$1') === secondRest
  );
}

/** Reads a word that `index` lacks as the allergen or honey that it misspells. */
export function correctSpelling(index: PhraseIndex<object>, word: Word): Word {
  const stem = getWordStem(word.normalized);
  if (index.stems.has(stem) || NEIGHBOR_STEMS.has(stem)) return word;
  const correction =
    DISTINCTIVE_WORDS.find((candidate) => stem.includes(candidate)) ??
    CORRECTED_WORDS.find((candidate) => isOneEditApart(stem, candidate));
  return correction ? { ...word, normalized: correction } : word;
}
