import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import type { DetailedExclusion } from '@/domain/feedingSummary/containingFoods';
import { ExclusionRow } from './ExclusionRow';

interface ExclusionListProps {
  exclusions: DetailedExclusion[];
}

export function ExclusionList({ exclusions }: ExclusionListProps): ReactElement {
  return (
    <RowGroup>
      {exclusions.map((exclusion) => (
        <ExclusionRow
          key={`${exclusion.subject.type}/${exclusion.subject.id}`}
          exclusion={exclusion}
        />
      ))}
    </RowGroup>
  );
}
