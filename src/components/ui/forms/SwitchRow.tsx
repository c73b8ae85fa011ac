import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useHasJustChanged } from '@/hooks/ui/useHasJustChanged';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const hasJustChanged = useHasJustChanged(isOn);
  const trackClasses = isOn ? 'items-end bg-primary' : 'items-start bg-track';

  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      disabled={hasJustChanged}
      onPress={() => onChange(!isOn)}
      className="active:opacity-60"
    >
      <ListRow
        {...rowProps}
        trailing={
          <View className={`w-[52px] rounded-full p-[3px] ${trackClasses}`}>
            <View className="h-[26px] w-[26px] rounded-full bg-switch-thumb" />
          </View>
        }
      />
    </Pressable>
  );
}
