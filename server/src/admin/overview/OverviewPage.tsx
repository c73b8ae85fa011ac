import type { JSX } from 'hono/jsx/jsx-runtime';
import type { EditableItem } from '../../content/contentTypes.js';
import { Card } from '../components/Card.js';
import { Layout } from '../components/Layout.js';
import { PageHeader } from '../components/PageHeader.js';
import type { InboxQuestion } from '../questions/queries.js';
import { QuestionList } from '../questions/QuestionList.js';
import { CoverageTable } from './CoverageTable.js';
import { DraftList } from './DraftList.js';
import { LibraryTable } from './LibraryTable.js';
import type { ItemGroup } from './queries.js';
import { Statistics } from './Statistics.js';

interface OverviewPageProps {
  groups: ItemGroup[];
  drafts: EditableItem[];
  questions: InboxQuestion[];
}

export function OverviewPage({ groups, drafts, questions }: OverviewPageProps): JSX.Element {
  return (
    <Layout title="Overview">
      <PageHeader title="Overview" description="What needs you today, and what parents can read." />
      <Statistics groups={groups} />
      <div class="halves">
        <Card title="Waiting longest">
          <QuestionList tab="open" questions={questions} />
        </Card>
        <Card title="Latest drafts">
          <DraftList drafts={drafts} />
        </Card>
        <Card title="Library" description="Select a number to see its items.">
          <LibraryTable groups={groups} />
        </Card>
        <Card title="Coverage" description="Published items by stage, free and premium.">
          <CoverageTable groups={groups} />
        </Card>
      </div>
    </Layout>
  );
}
