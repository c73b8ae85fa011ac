import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { EditableItem } from '../../content/contentTypes.js';
import { Icon } from '../components/Icon.js';
import { ItemRow } from '../components/ItemRow.js';
import { getItemPath, type ItemSummary } from './definition.js';
import { DEFINITIONS_BY_TYPE } from './definitions/index.js';

function summarizeItem(item: EditableItem): ItemSummary {
  if (item.isComplete) return DEFINITIONS_BY_TYPE[item.type].summarizeItem(item);
  return { tile: <Icon name="create-outline" />, details: ['Some fields still need filling in'] };
}

interface ContentRowProps {
  item: EditableItem;
  /** Defaults to the item's details. */
  caption?: Child;
  children?: Child;
}

export function ContentRow({ item, caption, children }: ContentRowProps): JSX.Element {
  const { tile, details } = summarizeItem(item);
  return (
    <ItemRow
      tile={tile}
      tone={DEFINITIONS_BY_TYPE[item.type].tone}
      title={item.title}
      href={getItemPath(item)}
      caption={caption ?? details.filter(Boolean).join(' · ')}
    >
      {children}
    </ItemRow>
  );
}
