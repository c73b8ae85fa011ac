import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/display/Badge';
import type { Verdict } from '@/domain/foods/verdict';
import { formatVerdictLabel, formatVerdictSummary } from '@/domain/foods/verdictText';
import { VERDICT_STYLES } from './verdictStyles';

interface VerdictBadgeProps {
  verdict: Verdict;
  /** Names the responsible ingredients, for a subject that has several. */
  showsCause?: boolean;
}

export function VerdictBadge({ verdict, showsCause = false }: VerdictBadgeProps): ReactElement {
  const label = showsCause ? formatVerdictSummary(verdict) : formatVerdictLabel(verdict);
  return <Badge {...VERDICT_STYLES[verdict.level]} label={label} />;
}
