import { buildLabelIndex, type LabelIndex } from '@/domain/labels/labelIndex';
import { listContent } from '@/services/contentService';
import type { Session } from '@/services/session';
import { memoizeByIdentity } from '@/utils/memoize';

/** A content list keeps its identity until it changes, so an index is built once per download. */
const getContentIndex = memoizeByIdentity(buildLabelIndex);

/** Returns the index for `checkLabel`, or null until the terms and foods are on this phone. */
export async function getLabelIndex(session: Session): Promise<LabelIndex | null> {
  const terms = await listContent(session, 'terms');
  const foods = await listContent(session, 'foods');
  return terms && foods && getContentIndex(terms, foods);
}
