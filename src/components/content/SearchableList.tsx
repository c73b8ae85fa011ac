import { isValidElement, useState, type ReactElement, type ReactNode } from 'react';
import { ContentList } from './ContentList';

/** FlashList draws twice this distance below a list at its start. */
const INITIAL_DRAW_DISTANCE = 0;
const SCROLLED_DRAW_DISTANCE = 250;
/** By default, FlashList fills its first viewport two rows at a time, with a layout pass for each. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };
const HEADER_KEY = 'header';

interface SearchableListProps<Row> {
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  getRowKey: (row: Row) => string;
  /** A row's views are reused for rows of the same type. */
  getRowType?: (row: Row) => string;
  header?: ReactElement;
  emptyState: ReactNode;
  footer?: ReactNode;
}

/**
 * A list with a search field in its header. Each keystroke can replace every row, so it draws no
 * row outside the viewport until it scrolls. The header is the first item, because FlashList adds
 * the height of a `ListHeaderComponent` to the distance that it draws.
 */
export function SearchableList<Row>({
  rows,
  renderRow,
  getRowKey,
  getRowType,
  header,
  emptyState,
  footer,
}: SearchableListProps<Row>): ReactElement {
  const [isScrolled, setIsScrolled] = useState(false);
  const isHeader = (item: Row | ReactElement): item is ReactElement => isValidElement(item);

  return (
    <ContentList<Row | ReactElement>
      data={header ? [header, ...rows] : rows}
      renderItem={({ item }) => (isHeader(item) ? item : renderRow(item))}
      keyExtractor={(item) => (isHeader(item) ? HEADER_KEY : getRowKey(item))}
      getItemType={(item) => (isHeader(item) ? HEADER_KEY : getRowType?.(item))}
      ListFooterComponent={
        <>
          {rows.length === 0 && emptyState}
          {footer}
        </>
      }
      overrideProps={OVERRIDE_PROPS}
      drawDistance={isScrolled ? SCROLLED_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
      onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
    />
  );
}
