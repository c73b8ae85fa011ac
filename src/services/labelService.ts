import { buildLabelIndex, type LabelIndex } from '@/domain/labels/labelIndex';
import type { Food, LabelTerm } from '@/lib/types';
import { listContent } from '@/services/contentService';
import type { Session } from '@/services/session';

/** A content list keeps its identity until it changes, so an index is built once per download. */
const indexesByTerms = new WeakMap<LabelTerm[], { foods: Food[]; index: LabelIndex | null }>();

/** Returns the index for `checkLabel`, or null until the terms and foods are on this phone. */
export async function getLabelIndex(session: Session): Promise<LabelIndex | null> {
  const terms = await listContent(session, 'terms');
  const foods = await listContent(session, 'foods');
  if (!terms || !foods) return null;

  const cached = indexesByTerms.get(terms);
  if (cached?.foods === foods) return cached.index;
  const index = buildLabelIndex(terms, foods);
  indexesByTerms.set(terms, { foods, index });
  return index;
}
