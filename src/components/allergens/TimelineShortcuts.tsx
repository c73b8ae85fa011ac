import { memo, type ReactElement } from 'react';
import { ShortcutRow, type Shortcut } from '@/components/navigation/ShortcutRow';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';

const MIN_SINGLE_ROW_WIDTH = 350;

const SHORTCUTS: Shortcut[] = [
  { label: 'Report a reaction', icon: 'add-circle', tone: 'coral', path: '/reactions/report' },
  { label: 'History', icon: 'pulse', tone: 'purple', path: '/reactions' },
  { label: 'Emergency', icon: 'medkit', tone: 'red', path: '/urgent-notice' },
];

export const TimelineShortcuts = memo(function TimelineShortcuts(): ReactElement {
  const isCompact = useIsCompactLayout(MIN_SINGLE_ROW_WIDTH);

  return <ShortcutRow shortcuts={SHORTCUTS} isStacked={!isCompact} />;
});
