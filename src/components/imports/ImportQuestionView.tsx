import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { ListRow } from '@/components/ui/layout/ListRow';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import type { ImportAnswers, ImportQuestion } from '@/domain/imports/importQuestions';
import { formatImportQuestion } from '@/domain/imports/importText';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { DateFormatter } from '@/utils/formatDate';
import { formatCount } from '@/utils/formatText';
import { PagedSection } from './PagedSection';
import { shortenText } from './previewText';

const PICTURE_IDS = {
  foodColumn: 'bowl_with_spoon',
  child: 'baby',
  dateOrder: 'calendar',
} as const;
const DATE_ORDER_LABELS = { dayFirst: 'Day, then month', monthFirst: 'Month, then day' };

type AnswerRow = { title: string; subtitle: string; answer: ImportAnswers };

interface ImportQuestionViewProps {
  question: ImportQuestion;
  babyName: string;
  onAnswer: (answer: ImportAnswers) => void;
  onCancel: () => void;
}

function listAnswerRows(question: ImportQuestion, { formatDate }: DateFormatter): AnswerRow[] {
  switch (question.kind) {
    case 'foodColumn':
      return question.options.map(({ value, header, examples }) => ({
        title: header || `Column ${value + 1}`,
        subtitle: examples.join(' · '),
        answer: { foodColumn: value },
      }));
    case 'child':
      return question.options.map(({ value, rowCount }) => ({
        title: value,
        subtitle: formatCount(rowCount, 'row'),
        answer: { child: value },
      }));
    case 'dateOrder':
      return question.options.map(({ value, date }) => ({
        title: formatDate(date),
        subtitle: DATE_ORDER_LABELS[value],
        answer: { dateOrder: value },
      }));
  }
}

export function ImportQuestionView({
  question,
  babyName,
  onAnswer,
  onCancel,
}: ImportQuestionViewProps): ReactElement {
  const dateFormatter = useDateFormatter();
  const messages = {
    foodColumn: 'If several columns have foods, import the file once for each.',
    child: `The file has several children. The meals of the one you choose become ${babyName}’s.`,
    dateOrder:
      'The day and the month could be either way round. Your answer applies to the whole file.',
  };

  return (
    <ScreenContent>
      <PageIntro
        pictureId={PICTURE_IDS[question.kind]}
        tone="yellow"
        title={formatImportQuestion(question)}
        message={messages[question.kind]}
      />
      <PagedSection
        title="Choose one"
        items={listAnswerRows(question, dateFormatter)}
        renderRow={({ title, subtitle, answer }) => (
          <ListRow
            key={JSON.stringify(answer)}
            title={shortenText(title)}
            titleVariant="item"
            subtitle={shortenText(subtitle)}
            onPress={() => onAnswer(answer)}
          />
        )}
      />
      <Button variant="link" label="Choose another file" onPress={onCancel} />
    </ScreenContent>
  );
}
