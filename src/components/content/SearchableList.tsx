import type { FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ContentList } from './ContentList';

/** FlashList draws twice this distance, plus the header's height, below a list at its start. */
const INITIAL_DRAW_DISTANCE = 16;
const SCROLLED_DRAW_DISTANCE = 250;

/**
 * A list with a search field in its header. Each keystroke can replace every row, so it draws few
 * rows outside the viewport until it scrolls.
 */
export function SearchableList<Item>(listProps: FlashListProps<Item>): ReactElement {
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <ContentList
      {...listProps}
      drawDistance={isScrolled ? SCROLLED_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
      onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
    />
  );
}
