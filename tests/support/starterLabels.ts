import { checkLabel } from '@/domain/labels/labelCheck';
import { buildLabelIndex } from '@/domain/labels/labelIndex';
import { STARTER_FOODS, STARTER_TERMS } from '../../scripts/starterContent';

export const STARTER_LABEL_INDEX = buildLabelIndex(STARTER_TERMS, STARTER_FOODS);

/** Returns the findings for `text` with the starter content. */
export function readLabel(text: string) {
  const check = checkLabel(STARTER_LABEL_INDEX, text);
  if (check.status !== 'checked')
    throw new Error(`status must be checked, received ${check.status}`);
  return check;
}
