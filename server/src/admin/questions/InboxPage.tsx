import type { JSX } from 'hono/jsx/jsx-runtime';
import { Layout } from '../components/Layout.js';
import { PageHeader } from '../components/PageHeader.js';
import { Pagination } from '../components/Pagination.js';
import type { Page } from '../paging.js';
import type { InboxQuestion, InboxTab } from './queries.js';
import { QuestionList } from './QuestionList.js';

const TAB_LABELS: Record<InboxTab, string> = { open: 'Open', answered: 'Answered' };

interface InboxPageProps {
  tab: InboxTab;
  page: Page<InboxQuestion>;
}

export function InboxPage({ tab, page }: InboxPageProps): JSX.Element {
  return (
    <Layout title="Questions">
      <PageHeader title="Questions" description="The parent who has waited longest comes first." />
      <nav class="tabs" aria-label="Question status">
        {Object.entries(TAB_LABELS).map(([value, label]) => (
          <a href={`?tab=${value}`} aria-current={value === tab ? 'true' : undefined}>
            {label}
          </a>
        ))}
      </nav>
      <div class="card stack">
        <QuestionList tab={tab} questions={page.rows} />
        {page.rows.length > 0 && <Pagination page={page} />}
      </div>
    </Layout>
  );
}
