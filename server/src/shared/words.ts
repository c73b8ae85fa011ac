/** Letters that Unicode decomposition leaves intact, with their search equivalents. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const EQUIVALENT_LETTERS = new RegExp(`[${Object.keys(LETTER_EQUIVALENTS).join('')}]`, 'g');

/**
 * Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Marks of other scripts
 * (Devanagari vowels, Japanese dakuten) distinguish words and are kept.
 */
const OPTIONAL_MARKS = /[\u0300-\u036f\u05b0-\u05bc\u064b-\u0652]/g;
const APOSTROPHES = /['’]/g;
/** Includes `%`, which expo-router would decode twice in a custom food's id. */
const WORD_SEPARATORS = /[\s\-–,()/%]+/g;

/** Custom food ids contain the result, so a change here splits the history of existing foods. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(EQUIVALENT_LETTERS, (letter) => LETTER_EQUIVALENTS[letter] ?? letter)
    .replace(APOSTROPHES, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim()
    .normalize('NFC');
}

/**
 * Returns the same key for a normalized English noun and its plural. The key need not be a word:
 * "cookie" and "cookies" both give "cooky".
 */
export function getWordStem(word: string): string {
  if (word.length <= 3 || !/[es]$/.test(word)) return word;
  return word
    .replace(/([^s])s$/, '$1')
    .replace(/ie$/, 'y')
    .replace(/(..(?:o|ch|sh|ss|x))e$/, '$1');
}

/** Returns "Dal" for "Dal (Sam)", the name that a joining user's food gets when its own is taken. */
export function removeNameLabel(name: string): string {
  return name.replace(/ \([^(]*\)$/, '');
}
