import type { ReactElement } from 'react';
import { Announcement } from './Announcement';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  message: string;
  title?: string;
}

export function ErrorNotice({ message, title }: ErrorNoticeProps): ReactElement {
  return (
    <Announcement message={title ?? message}>
      <Notice tone="red" icon="alert-circle" title={title} message={message} />
    </Announcement>
  );
}
