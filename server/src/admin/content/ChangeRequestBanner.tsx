import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { ChangeRequest } from '../../content/contentTypes.js';
import { Banner } from '../components/Banner.js';
import { Timestamp } from '../components/Timestamp.js';

interface ChangeRequestBannerProps {
  request: ChangeRequest;
  children?: Child;
}

export function ChangeRequestBanner({ request, children }: ChangeRequestBannerProps): JSX.Element {
  return (
    <Banner variant="note" title="A reviewer asked for a change">
      <blockquote class="comment">{request.comment}</blockquote>
      <p>
        {request.requestedBy}, <Timestamp instant={request.requestedAt} />
      </p>
      {children}
    </Banner>
  );
}
