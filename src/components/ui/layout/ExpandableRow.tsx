import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { TextColor } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { ListRow } from './ListRow';

interface ExpandableRowProps {
  title: string;
  titleColor?: TextColor;
  /** Shown unless `children` are. */
  summary?: string;
  leading?: ReactNode;
  isExpanded: boolean;
  onToggle: () => void;
  /** Omitted where a virtualized list holds the content as rows of its own. */
  children?: ReactNode;
}

export function ExpandableRow({
  summary,
  isExpanded,
  onToggle,
  children,
  ...rowProps
}: ExpandableRowProps): ReactElement {
  const showsChildren = isExpanded && children !== undefined;

  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => onToggle()}
        className="active:opacity-60"
      >
        <ListRow
          {...rowProps}
          subtitle={showsChildren ? undefined : summary}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
        />
      </Pressable>
      {showsChildren && <View className="gap-2 pb-4">{children}</View>}
    </View>
  );
}
