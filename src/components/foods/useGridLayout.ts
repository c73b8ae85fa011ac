import { useWindowDimensions } from 'react-native';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';

const GUTTER = 16;
const COLUMN_GAP = 6;
/** Fits a long word such as "Pomegranate" at 100% text. */
const MIN_TILE_WIDTH = 84;

export function useGridLayout(): { columnCount: number; tileWidth: number } {
  const { width } = useWindowDimensions();
  const { systemSettings } = usePlatformServices();
  const rowWidth = width - 2 * GUTTER + COLUMN_GAP;
  const minColumnWidth = MIN_TILE_WIDTH * systemSettings.getFontScale() + COLUMN_GAP;
  const columnCount = Math.max(1, Math.floor(rowWidth / minColumnWidth));
  return { columnCount, tileWidth: rowWidth / columnCount - COLUMN_GAP };
}
