import type { ReactElement, ReactNode } from 'react';
import { DownloadRetry } from '@/components/content/DownloadRetry';
import { QueryView } from '@/components/ui/feedback/QueryView';
import type { Query } from '@/hooks/session/useSessionQuery';
import type { PlanOverview } from '@/services/planService';

interface PlanQueryViewProps {
  query: Query<PlanOverview | null>;
  children: (overview: PlanOverview) => ReactNode;
}

export function PlanQueryView({ query, children }: PlanQueryViewProps): ReactElement {
  return (
    <QueryView query={query}>
      {(overview) =>
        overview ? (
          children(overview)
        ) : (
          <DownloadRetry title="The library isn’t on this phone yet" />
        )
      }
    </QueryView>
  );
}
