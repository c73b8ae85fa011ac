import type { Context } from 'hono';
import { useRequestContext } from 'hono/jsx-renderer';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Banner } from './Banner.js';

const NOTICES = {
  draftSaved: 'Draft saved. Parents can’t see it yet.',
  publishedSaved: 'Saved. Parents will see the change the next time their app syncs.',
  archivedSaved: 'Saved. It stays archived.',
  published: 'Published. Parents will see it the next time their app syncs.',
  unpublished: 'Unpublished. It leaves parents’ phones the next time their app syncs.',
  archived: 'Archived. You can publish it again at any time.',
  reviewed: 'Saved and marked as reviewed.',
  unreviewed: 'Undone. It is back in the review queue.',
  resolved: 'Saved and sent back to the review queue.',
  approved: 'The previous item is approved.',
  changeRequested: 'Your comment on the previous item went to the editors.',
  answered: 'Answer sent. The parent will find it in their Advice list.',
  staffAdded: 'Editor added. They can now sign in with their email address.',
  staffRemoved: 'Editor removed and signed out everywhere.',
};

export type NoticeId = keyof typeof NOTICES;

export function redirectWithNotice(c: Context, path: string, noticeId: NoticeId): Response {
  const separator = path.includes('?') ? '&' : '?';
  return c.redirect(`${path}${separator}notice=${noticeId}`, 303);
}

/** Shows the outcome that `redirectWithNotice` put in the URL. */
export function Notice(): JSX.Element | null {
  const noticeId = useRequestContext().req.query('notice');
  const [, text] = Object.entries(NOTICES).find(([id]) => id === noticeId) ?? [];
  return text ? <Banner variant="success" title={text} /> : null;
}
