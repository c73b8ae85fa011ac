import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { tintClasses } from '@/lib/theme';
import { useDeleteLogs } from './useDeleteLogs';
import { useOpenLogSheet } from './useOpenLogSheet';

// The default, hidden, would clip the card's shadow.
const styles = StyleSheet.create({ container: { overflow: 'visible' } });

interface SwipeableLogProps {
  /** One log, or the logs of one meal. */
  logIds: string[];
  children: ReactNode;
}

/** Reveals Edit and Delete on a swipe. Screen readers reach them through LogActionsSheet. */
export function SwipeableLog({ logIds, children }: SwipeableLogProps): ReactElement {
  const openLogSheet = useOpenLogSheet();
  const deleteLogs = useDeleteLogs();
  const actions = [
    { label: 'Edit', icon: 'create', tone: 'blue', run: () => openLogSheet({ logIds }) },
    { label: 'Delete', icon: 'trash', tone: 'red', run: () => deleteLogs(logIds) },
  ] as const;

  function renderActions(swipeable: SwipeableMethods): ReactElement {
    return (
      <View aria-hidden className="flex-row gap-2 pl-2">
        {actions.map(({ label, icon, tone, run }) => (
          <Pressable
            key={label}
            focusable={false}
            onPress={() => {
              swipeable.close();
              run();
            }}
            className={`min-w-[72px] items-center justify-center rounded-card px-2 active:opacity-70 ${tintClasses[tone]}`}
          >
            <Icon name={icon} color={tone} />
            <AppText variant="captionStrong" color={tone}>
              {label}
            </AppText>
          </Pressable>
        ))}
      </View>
    );
  }

  // The key keeps a recycled list row from inheriting another log's open state.
  return (
    <Swipeable
      key={logIds.join()}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
    >
      {children}
    </Swipeable>
  );
}
