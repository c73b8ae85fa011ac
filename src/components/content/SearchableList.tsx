import type { FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ContentList } from './ContentList';

/** FlashList draws twice this distance, plus the header's height, below a list at its start. */
const INITIAL_DRAW_DISTANCE = 16;
const SCROLLED_DRAW_DISTANCE = 250;
/** By default, FlashList fills its first viewport two rows at a time, with a layout pass for each. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };

/**
 * A list with a search field in its header. Each keystroke can replace every row, so it draws few
 * rows outside the viewport until it scrolls.
 */
export function SearchableList<Item>(listProps: FlashListProps<Item>): ReactElement {
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <ContentList
      {...listProps}
      overrideProps={OVERRIDE_PROPS}
      drawDistance={isScrolled ? SCROLLED_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
      onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
    />
  );
}
