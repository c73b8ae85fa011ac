import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import type { IconName } from '@/components/ui/display/Icon';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { useManualSync } from '@/hooks/session/useManualSync';
import { useSyncStatus } from '@/hooks/session/useSyncStatus';
import type { Tone } from '@/lib/theme';
import type { SyncStatus } from '@/services/syncStatusService';
import type { SyncFailure } from '@/sync/syncEngine';
import { formatCount } from '@/utils/formatText';

interface SyncSummary {
  title: string;
  icon: IconName;
  tone: Tone;
  advice?: string;
}

const FAILURE_SUMMARIES: Record<SyncFailure['kind'], SyncSummary> = {
  offline: {
    title: 'You’re offline',
    icon: 'cloud-offline-outline',
    tone: 'gray',
    advice: 'Keep logging. We’ll sync later.',
  },
  server: {
    title: 'Syncing is delayed',
    icon: 'time-outline',
    tone: 'yellow',
    advice: 'The trouble is on our side. We’ll keep trying.',
  },
  unconfirmedMembership: {
    title: 'Syncing is paused',
    icon: 'people-outline',
    tone: 'yellow',
    advice: 'It resumes when you’re back in your family.',
  },
  local: {
    title: 'This phone couldn’t sync',
    icon: 'alert-circle-outline',
    tone: 'yellow',
    advice: 'Check that it has free storage.',
  },
};

function summarizeSync(status: SyncStatus): SyncSummary {
  const { lastFailure, rejectedPhotoCount, pendingCount, flaggedCount } = status;
  if (lastFailure) return FAILURE_SUMMARIES[lastFailure.kind];
  if (rejectedPhotoCount > 0)
    return {
      title: `${formatCount(rejectedPhotoCount, 'photo')} couldn’t sync`,
      icon: 'alert-circle-outline',
      tone: 'yellow',
      advice: 'Open Reactions to retry.',
    };
  if (pendingCount > 0)
    return { title: 'Sending your changes', icon: 'cloud-upload-outline', tone: 'blue' };
  if (flaggedCount > 0)
    return {
      title: `Synced, except ${formatCount(flaggedCount, 'change')}`,
      icon: 'alert-circle-outline',
      tone: 'yellow',
    };
  return { title: 'Everything is synced', icon: 'cloud-done-outline', tone: 'green' };
}

interface SyncStatusRowProps {
  status: SyncStatus;
}

function SyncStatusRow({ status }: SyncStatusRowProps): ReactElement {
  const { formatInstant } = useDateFormatter();
  const { title, icon, tone, advice } = summarizeSync(status);
  const lines = [
    advice,
    status.pendingCount > 0 &&
      `${formatCount(status.pendingCount, 'change')} waiting on this phone`,
    status.lastSyncedAt && `Last synced: ${formatInstant(status.lastSyncedAt)}`,
  ];

  return (
    <ListRow
      title={title}
      subtitle={lines.filter(Boolean).join('\n')}
      leading={<IconTile icon={icon} tone={tone} />}
    />
  );
}

export function SyncSection(): ReactElement {
  const { data: status } = useSyncStatus();
  const manualSync = useManualSync();

  return (
    <Section title="Sync">
      <RowGroup>
        {status && <SyncStatusRow status={status} />}
        <Button
          variant="link"
          icon="sync-outline"
          label="Sync now"
          isLoading={manualSync.isRunning}
          onPress={manualSync.run}
        />
      </RowGroup>
    </Section>
  );
}
