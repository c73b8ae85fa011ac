import { useState, type ReactElement } from 'react';
import { Announcement } from '@/components/ui/feedback/Announcement';
import { Button } from '@/components/ui/buttons/Button';
import { IconTile } from '@/components/ui/display/IconTile';
import { Notice } from '@/components/ui/feedback/Notice';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import { SwitchRow } from '@/components/ui/forms/SwitchRow';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useTipSettingActions, useTipSettings } from '@/hooks/profile/useTipSettings';
import { TipTimeRow } from './TipTimeRow';

function PermissionNotice(): ReactElement {
  const { systemSettings } = usePlatformServices();
  const openSettings = useAsyncAction(() => systemSettings.openAppSettings());
  const title = 'Notifications are off for Spoonlet';

  return (
    <Announcement message={title}>
      <Notice
        tone="blue"
        icon="notifications-off-outline"
        title={title}
        message="Allow them in your phone’s settings, then turn this on."
      >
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

export function DailyTipSection(): ReactElement {
  const { data: settings } = useTipSettings();
  const { enableTips, disableTips } = useTipSettingActions();
  const [wasDenied, setWasDenied] = useState(false);

  const toggleTips = useAsyncAction(async (isOn: boolean) => {
    if (isOn) setWasDenied(!(await enableTips()));
    else await disableTips();
  });

  return (
    <Section title="Notifications">
      <RowGroup>
        <SwitchRow
          title="Daily tip"
          subtitle="One gentle idea a day"
          leading={<IconTile icon="bulb-outline" tone="yellow" />}
          isOn={settings?.isOn ?? false}
          onChange={toggleTips.run}
        />
        {settings?.isOn && <TipTimeRow time={settings.time} />}
      </RowGroup>
      {wasDenied && !settings?.hasPermission && <PermissionNotice />}
    </Section>
  );
}
