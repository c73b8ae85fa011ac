import { createContext, type ReactElement } from 'react';
import { useRequiredContext } from './useRequiredContext';

type OpenOverlay = (element: ReactElement) => void;

interface CurrentOverlay {
  /** True from `close()` until the overlay unmounts. */
  isClosing: boolean;
  close: () => void;
}

export const OpenOverlayContext = createContext<OpenOverlay | null>(null);
export const CurrentOverlayContext = createContext<CurrentOverlay | null>(null);

/** Returns a function that shows a sheet or dialog. The element keeps the props it opened with. */
export function useOpenOverlay(): OpenOverlay {
  return useRequiredContext(OpenOverlayContext, 'OpenOverlayContext');
}

export function useCurrentOverlay(): CurrentOverlay {
  return useRequiredContext(CurrentOverlayContext, 'CurrentOverlayContext');
}
