import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Confirmation } from '@/components/ui/overlays/ConfirmDialog';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import { useConfirm } from '@/components/ui/overlays/useConfirm';
import { useSessionManager } from '@/contexts/SessionContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useCountUnsyncedChanges } from '@/hooks/session/useCountUnsyncedChanges';
import { useFlushPendingChanges } from '@/hooks/session/useFlushPendingChanges';
import { formatCount } from '@/utils/formatText';

function buildSignOutConfirmation(unsyncedCount: number): Confirmation {
  if (unsyncedCount === 0) {
    return {
      title: 'Sign out?',
      message: 'Everything is saved to your account, and comes back when you sign in again.',
      confirmLabel: 'Yes, sign out',
    };
  }
  return {
    title: `${formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')} synced`,
    message:
      'Signing out erases anything that is only on this phone. To keep it, stay signed in until it has synced.',
    confirmLabel: 'Erase and sign out',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

export function AccountSection(): ReactElement {
  const sessionManager = useSessionManager();
  const countUnsyncedChanges = useCountUnsyncedChanges();
  const requestConfirmation = useConfirm();

  const flushChanges = useFlushPendingChanges();
  const signOut = useAsyncAction(async () => {
    await flushChanges.run();
    const confirmation = buildSignOutConfirmation(await countUnsyncedChanges());
    if (await requestConfirmation(confirmation)) await sessionManager.signOut();
  });

  return (
    <Section title="Account">
      <RowGroup>
        <ListRow
          title="Sign out"
          subtitle={flushChanges.isRunning ? 'Sending your changes first…' : undefined}
          leading={<IconTile icon="log-out-outline" tone="gray" />}
          trailing={null}
          onPress={signOut.run}
        />
        <ListRow
          title="Delete account"
          titleColor="red"
          leading={<IconTile icon="trash-outline" tone="red" />}
          onPress={() => router.navigate('/profile/delete-account')}
        />
      </RowGroup>
    </Section>
  );
}
