import type { JSX } from 'hono/jsx/jsx-runtime';
import { Banner } from '../components/Banner.js';
import { Card } from '../components/Card.js';
import { Layout } from '../components/Layout.js';
import { PageHeader } from '../components/PageHeader.js';
import { Timestamp } from '../components/Timestamp.js';
import type { FormState } from '../forms/controls/controlProps.js';
import { FieldGrid } from '../forms/controls/FieldGrid.js';
import { EditorForm } from '../forms/EditorForm.js';
import { getText } from '../forms/formValues.js';
import { ANSWER_FIELDS } from './answerForm.js';
import { BabyFacts } from './BabyFacts.js';
import type { InboxQuestion } from './queries.js';

function AnswerConflictBanner({ answer }: Pick<InboxQuestion, 'answer'>): JSX.Element {
  return (
    <Banner variant="warning" title="Another editor answered while you were writing">
      <p>Yours hasn’t been sent, and is still below. Sending it will replace theirs.</p>
      <dl class="conflicts">
        <dt>Their answer</dt>
        <dd class="plain-text">{answer}</dd>
      </dl>
    </Banner>
  );
}

interface QuestionPageProps {
  question: InboxQuestion;
  form: FormState;
  hasConflict?: boolean;
}

export function QuestionPage({ question, form, hasConflict }: QuestionPageProps): JSX.Element {
  const isAnswered = question.answer !== null;
  const title = isAnswered ? 'Answered question' : 'Open question';
  return (
    <Layout title={title}>
      <EditorForm>
        <input type="hidden" name="baseline" value={getText(form.values, 'baseline')} />
        <PageHeader title={title} parent={{ label: 'Questions', href: '/admin/questions' }} />
        {hasConflict && <AnswerConflictBanner answer={question.answer} />}
        <div class="with-aside">
          <div class="card stack">
            <div class="question" data-tone="purple">
              <h2>A parent asks</h2>
              <p class="plain-text">{question.text}</p>
              <Timestamp instant={question.createdAt} />
            </div>
            <FieldGrid fields={ANSWER_FIELDS} form={form} />
            <div class="cluster">
              <button class="button primary">{isAnswered ? 'Update answer' : 'Send answer'}</button>
              {isAnswered && <p class="caption">The parent will see the change.</p>}
            </div>
          </div>
          <div>
            <Card title="About the baby" description="Names and email addresses are never shown.">
              <BabyFacts baby={question.baby} />
            </Card>
          </div>
        </div>
      </EditorForm>
    </Layout>
  );
}
