import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import { formatStorageNote } from '@/domain/planning/planText';
import type { StorageNote } from '@/domain/planning/storageNotes';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { groupBy } from '@/utils/collections';

const NOTE_TITLES: Record<StorageNote['type'], string> = {
  freeze: 'Cook once, eat twice',
  thaw: 'Thaw for tomorrow',
};

interface StorageNoticesProps {
  notes: StorageNote[];
}

export function StorageNotices({ notes }: StorageNoticesProps): ReactNode {
  const { formatDate } = useDateFormatter();

  return [...groupBy(notes, ({ type }) => type)].map(([type, typeNotes]) => (
    <Notice
      key={type}
      tone="blue"
      icon="snow"
      title={NOTE_TITLES[type]}
      message={typeNotes
        .map((note) => formatStorageNote(note, (date) => formatDate(date, 'weekday')))
        .join('\n')}
    />
  ));
}
