import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, type TextColor } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-3';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** `item` suits content such as a food or an article; `label` suits a setting. */
  titleVariant?: 'item' | 'label';
  titleColor?: TextColor;
  /** Shown under the text. */
  badge?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. Null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleVariant = 'label',
  titleColor,
  badge,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <AppText variant={titleVariant} color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
        {badge && <View className="flex-row pt-0.5">{badge}</View>}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-60 ${ROW_CLASSES}`}
    >
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={18} color="muted" />}
    </Pressable>
  );
}
