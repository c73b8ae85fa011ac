import { useState, type ReactElement } from 'react';
import { IconTile } from '@/components/ui/display/IconTile';
import { PermissionNotice } from '@/components/ui/feedback/PermissionNotice';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import { SwitchRow } from '@/components/ui/forms/SwitchRow';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useTipSettingActions, useTipSettings } from '@/hooks/profile/useTipSettings';
import { TipTimeRow } from './TipTimeRow';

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
      {wasDenied && !settings?.hasPermission && (
        <PermissionNotice
          icon="notifications-off-outline"
          title="Notifications are off for Spoonlet"
          message="Allow them in your phone’s settings, then turn this on."
        />
      )}
    </Section>
  );
}
