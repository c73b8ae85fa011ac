import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { useBackPress } from '@/hooks/ui/useBackPress';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { OverlayTitle } from './OverlayTitle';
import { scrollToFocusedInput } from '@/components/ui/layout/scrollToFocusedInput';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetDecorations';
import { useConfirmDiscard } from './useConfirm';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: 220 };
const TOP_MARGIN = 16;

interface SheetProps {
  title: string;
  children: ReactNode;
  /** A full-height sheet pins its header and footer. Any other sheet fits its content. */
  isFullHeight?: boolean;
  headerAction?: ReactNode;
  footer?: ReactNode;
  /** Makes dismissing the sheet ask first. `close()` of useCurrentOverlay never asks. */
  hasUnsavedChanges?: boolean;
  /** False for content with its own vertical gesture, such as a picker wheel. */
  isContentDraggable?: boolean;
  scrollRef?: RefObject<BottomSheetScrollViewMethods | null>;
}

/** The root of a component that is shown with useOpenOverlay. */
export function Sheet({
  title,
  children,
  isFullHeight = false,
  headerAction,
  footer,
  hasUnsavedChanges = false,
  isContentDraggable = true,
  scrollRef,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isClosing, close } = useCurrentOverlay();
  const confirmDiscard = useConfirmDiscard();
  const sheetRef = useRef<BottomSheet>(null);
  const defaultScrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = scrollRef ?? defaultScrollRef;
  const animatedIndex = useSharedValue(-1);

  async function dismissSheet(): Promise<void> {
    if (isClosing) {
      return;
    }
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      close();
    } else {
      sheetRef.current?.expand();
    }
  }

  useBackPress(dismissSheet);

  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.forceClose();
    }
  }, [isClosing]);

  const header = (
    <View className="flex-row items-center gap-1 pb-2 pl-4 pr-2">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
        <OverlayTitle numberOfLines={2} className="shrink">
          {title}
        </OverlayTitle>
        {headerAction}
      </View>
      <View className="self-start">
        <IconButton variant="plain" icon="close" label="Close" onPress={dismissSheet} />
      </View>
    </View>
  );
  const footerBar = footer ? (
    <ActionFooter hasFixedInset={!isFullHeight}>{footer}</ActionFooter>
  ) : (
    <View style={{ height: insets.bottom }} />
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={dismissSheet}
      className="flex-1"
    >
      <SheetBackdrop animatedIndex={animatedIndex} onPress={dismissSheet} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        enableDynamicSizing={!isFullHeight}
        enablePanDownToClose
        overDragResistanceFactor={0}
        enableContentPanningGesture={isContentDraggable}
        topInset={insets.top + TOP_MARGIN}
        keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={dismissSheet}
      >
        {isFullHeight && header}
        <BottomSheetScrollView
          ref={contentRef}
          keyboardShouldPersistTaps="handled"
          onLayout={(event) => scrollToFocusedInput(event.currentTarget, contentRef.current)}
        >
          {!isFullHeight && header}
          <View className="gap-4 px-4 pb-5 pt-1">{children}</View>
          {!isFullHeight && footerBar}
        </BottomSheetScrollView>
        {isFullHeight && footerBar}
      </BottomSheet>
    </View>
  );
}
