import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

interface AnnouncementProps {
  message: string;
  children: ReactNode;
}

/** Has screen readers speak `message` when it appears or changes. */
export function Announcement({ message, children }: AnnouncementProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return <View role="alert">{children}</View>;
}
