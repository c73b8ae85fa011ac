import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';
import { Card } from '@/components/ui/layout/Card';

interface PromptCardProps {
  overline: string;
  tile: ReactNode;
  title: string;
  subtitle: string;
  message: string;
  onPress: () => void;
  actionLabel: string;
  onAction: () => void;
}

/** A half-width card that proposes one thing to offer. */
export function PromptCard({
  overline,
  tile,
  title,
  subtitle,
  message,
  onPress,
  actionLabel,
  onAction,
}: PromptCardProps): ReactElement {
  return (
    <Card padding="none" className="grow">
      <Pressable
        role="button"
        onPress={onPress}
        className="grow gap-1.5 p-3 pb-2.5 active:opacity-60"
      >
        <View className="flex-row items-center gap-1.5">
          {tile}
          <AppText variant="overline" color="muted" className="flex-1">
            {overline}
          </AppText>
        </View>
        <View>
          <AppText variant="item">{title}</AppText>
          <AppText variant="captionStrong" color="muted">
            {subtitle}
          </AppText>
        </View>
        <AppText variant="caption" color="muted">
          {message}
        </AppText>
      </Pressable>
      <View className="mx-3 border-t border-border">
        <Button variant="link" label={actionLabel} onPress={onAction} />
      </View>
    </Card>
  );
}
