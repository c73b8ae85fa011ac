import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';
import { Notice } from '@/components/ui/feedback/Notice';
import { formatReviewStatus, type ReviewedItem } from '@/utils/formatText';

interface ReviewerNoteProps {
  item: ReviewedItem;
}

export function ReviewerNote({ item }: ReviewerNoteProps): ReactElement {
  if (item.reviewedAt === null) {
    return (
      <AppText variant="caption" color="muted">
        {formatReviewStatus(item)}
      </AppText>
    );
  }
  return <Notice tone="green" icon="ribbon" message={formatReviewStatus(item)} />;
}
