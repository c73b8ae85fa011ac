import type { JSX } from 'hono/jsx/jsx-runtime';
import { ROLE_LABELS } from '../../content/labels.js';
import { Badge } from '../components/Badge.js';
import { EmptyState } from '../components/EmptyState.js';
import { ItemRow } from '../components/ItemRow.js';
import { Picture } from '../components/Picture.js';
import { Timestamp } from '../components/Timestamp.js';
import { summarizeBaby } from './babyProfile.js';
import type { InboxQuestion, InboxTab } from './queries.js';

const EMPTY_STATES = {
  open: {
    pictureId: 'sparkles',
    title: 'No one is waiting',
    message: 'New questions from parents will appear here.',
  },
  answered: {
    pictureId: 'stethoscope',
    title: 'No answers yet',
    message: 'Answer an open question and it will move here.',
  },
};

function QuestionRow({ id, text, baby, createdAt, answeredByRole }: InboxQuestion): JSX.Element {
  const caption = (
    <>
      {summarizeBaby(baby)} · Asked <Timestamp instant={createdAt} />
    </>
  );
  const href = `/admin/questions/${id}`;
  return (
    <ItemRow tile={<Picture id="baby" />} tone="purple" title={text} href={href} caption={caption}>
      {answeredByRole && (
        <Badge tone="green" icon="checkmark-circle">
          {ROLE_LABELS[answeredByRole]}
        </Badge>
      )}
    </ItemRow>
  );
}

interface QuestionListProps {
  tab: InboxTab;
  questions: InboxQuestion[];
}

export function QuestionList({ tab, questions }: QuestionListProps): JSX.Element {
  if (questions.length === 0) return <EmptyState {...EMPTY_STATES[tab]} />;
  return (
    <ul class="items">
      {questions.map((question) => (
        <QuestionRow {...question} />
      ))}
    </ul>
  );
}
