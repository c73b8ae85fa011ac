import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';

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
        className="grow gap-2 p-3.5 pb-2.5 active:opacity-60"
      >
        <AppText variant="overline" color="muted">
          {overline}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-2">
          {tile}
          <View className="max-w-full">
            <AppText variant="item">{title}</AppText>
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          </View>
        </View>
        <AppText variant="caption" color="muted">
          {message}
        </AppText>
      </Pressable>
      <View className="mx-3.5 border-t border-border">
        <Button variant="link" label={actionLabel} onPress={onAction} />
      </View>
    </Card>
  );
}
