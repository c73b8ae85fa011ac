import type { ReactElement } from 'react';
import { Announcement } from '@/components/ui/feedback/Announcement';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Notice } from '@/components/ui/feedback/Notice';
import type { CheckoutFailure } from '@/hooks/subscription/useCheckout';

const NOTICES: Record<CheckoutFailure, { message: string; isError: boolean }> = {
  canceled: { message: 'Purchase canceled. You weren’t charged.', isError: false },
  nothingToRestore: {
    message: 'This store account has no active subscription to restore.',
    isError: false,
  },
  failed: {
    message: 'The purchase didn’t go through. Check your payment method and try again.',
    isError: true,
  },
  storeUnreachable: {
    message: 'We can’t reach the store. Check your connection and try again.',
    isError: true,
  },
  serverUnreachable: {
    message:
      'We can’t reach Spoonlet, so you weren’t charged. Check your connection and try again.',
    isError: true,
  },
  receiptAlreadyUsed: {
    message:
      'This subscription belongs to another Spoonlet account. Sign in with that email, or join its family.',
    isError: true,
  },
  receiptInvalid: {
    message: 'The store didn’t confirm this purchase. If you were charged, tap Restore purchases.',
    isError: true,
  },
};

interface CheckoutNoticeProps {
  failure: CheckoutFailure;
}

export function CheckoutNotice({ failure }: CheckoutNoticeProps): ReactElement {
  const { message, isError } = NOTICES[failure];

  if (isError) return <ErrorNotice message={message} />;
  return (
    <Announcement message={message}>
      <Notice tone="blue" icon="information-circle" message={message} />
    </Announcement>
  );
}
