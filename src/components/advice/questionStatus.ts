import type { BadgeProps } from '@/components/ui/display/Badge';
import type { LocalQuestion, LocalQuestionStatus } from '@/domain/advice/questions';
import { formatRoleWithArticle } from '@/utils/formatText';

type StatusDescription = BadgeProps & { explanation: string };

const STATUS_DESCRIPTIONS: Record<LocalQuestionStatus, StatusDescription> = {
  sending: {
    tone: 'gray',
    icon: 'cloud-upload',
    label: 'Sending',
    explanation: 'It’s saved on this phone, and goes out as soon as Spoonlet can connect.',
  },
  failed: {
    tone: 'red',
    icon: 'alert-circle',
    label: 'Not sent',
    explanation: 'We couldn’t send this question. It’s still saved on this phone.',
  },
  waiting: {
    tone: 'blue',
    icon: 'time',
    label: 'Waiting for a reply',
    explanation:
      'The reply will appear here. If you’re worried, don’t wait: call your baby’s doctor.',
  },
  answered: {
    tone: 'green',
    icon: 'checkmark-circle',
    label: 'Answered',
    explanation:
      'This is general guidance, not a diagnosis. Talk to your doctor about any concern.',
  },
};

export function formatQuestionStatus({ status, answeredByRole }: LocalQuestion): StatusDescription {
  const description = STATUS_DESCRIPTIONS[status];
  if (answeredByRole === null) return description;
  return {
    ...description,
    label: `Answered by ${formatRoleWithArticle(answeredByRole)}`,
  };
}
