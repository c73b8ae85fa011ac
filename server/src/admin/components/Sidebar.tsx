import type { Child } from 'hono/jsx';
import { useRequestContext } from 'hono/jsx-renderer';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatCount } from '../../content/labels.js';
import { CONTENT_DEFINITIONS } from '../content/definitions/index.js';
import type { AdminEnv } from '../router.js';
import { Badge } from './Badge.js';
import { Brand } from './Brand.js';
import { Icon } from './Icon.js';

interface SectionLinkProps {
  /** The path segment after /admin. The overview has none. */
  section?: string;
  icon: string;
  children: Child;
}

function SectionLink({ section, icon, children }: SectionLinkProps): JSX.Element {
  const isCurrent = useRequestContext().req.path.split('/')[2] === section;
  return (
    <a
      href={section ? `/admin/${section}` : '/admin'}
      aria-current={isCurrent ? 'page' : undefined}
    >
      <Icon name={isCurrent ? icon : `${icon}-outline`} />
      {children}
    </a>
  );
}

interface OpenCountProps {
  count: number;
}

function OpenCount({ count }: OpenCountProps): JSX.Element | null {
  if (count === 0) return null;
  return (
    <Badge tone="purple">
      {formatCount(count)}
      <span class="visually-hidden"> open</span>
    </Badge>
  );
}

export function Sidebar(): JSX.Element {
  const { staffMember, openQuestionCount, changeRequestCount } = useRequestContext<AdminEnv>().var;
  return (
    <header class="sidebar">
      <div class="sidebar-content">
        <Brand />
        <nav class="navigation" aria-label="Sections">
          <SectionLink icon="home">Overview</SectionLink>
          <SectionLink section="questions" icon="chatbubble-ellipses">
            Questions
            <OpenCount count={openQuestionCount} />
          </SectionLink>
          <SectionLink section="review" icon="checkmark-done-circle">
            Review
          </SectionLink>
          <SectionLink section="requests" icon="flag">
            Requests
            <OpenCount count={changeRequestCount} />
          </SectionLink>
          <hr />
          {CONTENT_DEFINITIONS.map(({ type, icon, label }) => (
            <SectionLink section={type} icon={icon}>
              {label}
            </SectionLink>
          ))}
          <hr />
          <SectionLink section="staff" icon="people">
            Staff
          </SectionLink>
        </nav>
        <form class="account" method="post" action="/admin/sign-out">
          <p class="caption">{staffMember.email}</p>
          <button class="button">Sign out</button>
        </form>
      </div>
    </header>
  );
}
