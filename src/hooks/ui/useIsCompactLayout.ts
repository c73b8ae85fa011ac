import { useWindowDimensions } from 'react-native';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';

const MIN_TWO_COLUMN_WIDTH = 290;

/** Returns true when the window is narrower than `minWidth` scaled by the system's text size. */
export function useIsCompactLayout(minWidth = MIN_TWO_COLUMN_WIDTH): boolean {
  const { width } = useWindowDimensions();
  const { systemSettings } = usePlatformServices();
  return width / systemSettings.getFontScale() < minWidth;
}
