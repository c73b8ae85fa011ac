import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';

interface ExclusionsOffNoticeProps {
  babyName: string;
  onRestore: () => void;
}

export function ExclusionsOffNotice({
  babyName,
  onRestore,
}: ExclusionsOffNoticeProps): ReactElement {
  return (
    <Notice
      tone="yellow"
      icon="warning"
      message={`These recipes can include foods that ${babyName} avoids or has paused.`}
    >
      <Button
        variant="link"
        label="Leave them out"
        onPress={onRestore}
        className="-mb-2 self-start"
      />
    </Notice>
  );
}
