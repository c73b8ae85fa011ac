import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import type { IconName } from '@/components/ui/display/Icon';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { Announcement } from './Announcement';
import { Notice } from './Notice';

interface PermissionNoticeProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Explains a denied permission, and links to the app's page in the system settings. */
export function PermissionNotice({ icon, title, message }: PermissionNoticeProps): ReactElement {
  const { systemSettings } = usePlatformServices();
  const openSettings = useAsyncAction(() => systemSettings.openAppSettings());

  return (
    <Announcement message={title}>
      <Notice tone="blue" icon={icon} title={title} message={message}>
        <Button
          variant="link"
          label="Open settings"
          className="self-start"
          onPress={openSettings.run}
        />
      </Notice>
    </Announcement>
  );
}
