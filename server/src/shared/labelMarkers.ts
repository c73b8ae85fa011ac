/** A word or punctuation mark that structures a label instead of naming an ingredient. */
export type LabelMarker =
  | 'separator'
  | 'colon'
  | 'sentenceEnd'
  | 'openingBracket'
  | 'closingBracket'
  | 'number'
  | 'and'
  | 'or'
  | 'not'
  | 'no'
  | 'freeFrom'
  | 'free'
  | 'example'
  | 'ingredients'
  | 'statement'
  | 'precaution';

export const MARKER_CHARACTERS: [LabelMarker, string][] = [
  ['separator', ',;/|+•·●，、；،'],
  ['colon', ':：'],
  ['sentenceEnd', '.!?。'],
  ['openingBracket', '([{（'],
  ['closingBracket', ')]}）'],
  ['and', '&'],
];

export const MARKER_PHRASES: [LabelMarker, string[]][] = [
  ['and', ['and']],
  ['or', ['or', 'nor']],
  ['not', ['not', 'isn’t']],
  ['no', ['no', 'no added', 'without', 'without added']],
  ['freeFrom', ['free from', 'free of', 'does not contain', 'do not contain', 'doesn’t contain']],
  ['free', ['free']],
  ['example', ['including', 'includes', 'such as', 'like', 'eg', 'etc']],
  ['ingredients', ['ingredients']],
  ['statement', ['contains', 'contient', 'less than', 'or less']],
  [
    'precaution',
    [
      'may contain',
      'may also contain',
      'may still contain',
      'may occasionally contain',
      'might contain',
      'can contain',
      'could contain',
      'may include',
      'may have',
      'peut contenir',
      'traces of',
      'trace amounts',
      'facility',
      'factory',
      'workshop',
      'bakery that',
      'kitchen that',
      'plant that',
      'site that',
      'line that',
      'same line',
      'equipment',
      'premises',
      'environment',
      'handles',
      'also processes',
      'also uses',
      'contact with',
      'cross contact',
      'cross contamination',
      'not suitable',
      'unsuitable',
      'cannot guarantee',
      'can’t guarantee',
    ],
  ],
];
