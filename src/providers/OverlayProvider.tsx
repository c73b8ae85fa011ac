import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import { CurrentOverlayContext, OpenOverlayContext } from '@/contexts/OverlayContext';

const CLOSE_ANIMATION_MS = 250;

interface Overlay {
  id: number;
  element: ReactElement;
  isClosing: boolean;
}

interface OverlayLayerProps {
  overlay: Overlay;
  isTopmost: boolean;
  onClose: (id: number) => void;
  onRemove: (id: number) => void;
}

function OverlayLayer({ overlay, isTopmost, onClose, onRemove }: OverlayLayerProps): ReactElement {
  const { id, element, isClosing } = overlay;
  const close = useCallback(() => onClose(id), [id, onClose]);
  const currentOverlay = useMemo(() => ({ isClosing, close }), [isClosing, close]);

  useEffect(() => {
    if (!isClosing) {
      return;
    }
    const timeoutId = setTimeout(() => onRemove(id), CLOSE_ANIMATION_MS);
    return () => clearTimeout(timeoutId);
  }, [id, isClosing, onRemove]);

  // A closing layer absorbs taps, so that a repeated tap on Save does not reach the screen below.
  return (
    <View aria-hidden={!isTopmost} className="absolute inset-0">
      <CurrentOverlayContext value={currentOverlay}>{element}</CurrentOverlayContext>
      {isClosing && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}

interface OverlayProviderProps {
  children: ReactNode;
}

/** Stacks sheets and dialogs as plain views, because iOS cannot present sibling native modals. */
export function OverlayProvider({ children }: OverlayProviderProps): ReactElement {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const nextIdRef = useRef(0);

  const openOverlay = useCallback((element: ReactElement): void => {
    const overlay = { id: nextIdRef.current++, element, isClosing: false };
    Keyboard.dismiss();
    setOverlays((current) => [...current, overlay]);
  }, []);

  const closeOverlay = useCallback((id: number): void => {
    Keyboard.dismiss();
    setOverlays((current) =>
      current.map((overlay) => (overlay.id === id ? { ...overlay, isClosing: true } : overlay)),
    );
  }, []);

  const removeOverlay = useCallback((id: number): void => {
    setOverlays((current) => current.filter((overlay) => overlay.id !== id));
  }, []);

  const topmostOverlay = overlays.findLast((overlay) => !overlay.isClosing);

  return (
    <OpenOverlayContext value={openOverlay}>
      <View aria-hidden={topmostOverlay !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {overlays.map((overlay) => (
        <OverlayLayer
          key={overlay.id}
          overlay={overlay}
          isTopmost={overlay === topmostOverlay}
          onClose={closeOverlay}
          onRemove={removeOverlay}
        />
      ))}
    </OpenOverlayContext>
  );
}
