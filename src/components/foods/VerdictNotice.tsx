import type { ReactElement, ReactNode } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import type { Verdict } from '@/domain/foods/verdict';
import { explainUnknownIngredients, explainVerdict } from '@/domain/foods/verdictText';
import { VERDICT_STYLES } from './verdictStyles';

/** A title such as "Not for Léa: pear" already names its subject. */
function formatTitle(title: string, subject: string | undefined): string {
  return !subject || title.endsWith(`: ${subject.toLowerCase()}`) ? title : `${subject} · ${title}`;
}

interface VerdictNoticeProps {
  verdict: Verdict;
  babyName: string;
  /** Names the food where several are on screen. */
  subject?: string;
  /** Actions shown under the message. */
  children?: ReactNode;
}

/** Renders nothing for a subject that is merely new, or that the baby eats already. */
export function VerdictNotice({
  verdict,
  babyName,
  subject,
  children,
}: VerdictNoticeProps): ReactElement {
  const text = explainVerdict(verdict, babyName);
  const unknownText = explainUnknownIngredients(verdict);

  return (
    <>
      {text && (
        <Notice
          {...VERDICT_STYLES[verdict.level]}
          title={formatTitle(text.title, subject)}
          message={text.message}
        >
          {children}
        </Notice>
      )}
      {unknownText && <Notice tone="yellow" icon="help-circle" {...unknownText} />}
    </>
  );
}
