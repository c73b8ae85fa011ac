const DECIMAL_PATTERN = /^\d*[.,]?\d+$/;
const FRACTION_PATTERN = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*([1-9]\d*)$/;
const VULGAR_FRACTION_PATTERN = /[¼-¾⅐-⅞]/;

/** "1,000" is one thousand in the US and one in France. */
const AMBIGUOUS_PATTERN = /^[1-9]\d*,\d{3}$/;

/** Parses `0.5`, `0,5`, `1/2`, `½`, `1 1/2` and `1½`. Returns null for anything else. */
export function parseQuantity(text: string): number | null {
  const normalizedText = text
    .replace(VULGAR_FRACTION_PATTERN, (fraction) => ` ${fraction.normalize('NFKD')} `)
    .trim();
  if (AMBIGUOUS_PATTERN.test(normalizedText)) return null;
  if (DECIMAL_PATTERN.test(normalizedText)) return Number(normalizedText.replace(',', '.'));

  const match = FRACTION_PATTERN.exec(normalizedText);
  if (!match) return null;
  const [, wholePart = '0', numerator, denominator] = match;
  const quantity = Number(wholePart) + Number(numerator) / Number(denominator);
  return Number(quantity.toFixed(3));
}
