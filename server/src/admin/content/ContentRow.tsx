import type { JSX } from 'hono/jsx/jsx-runtime';
import type { StoredItem } from '../../content/contentTypes.js';
import { isOrderedType } from '../../content/ordering.js';
import { Badge } from '../components/Badge.js';
import { ItemRow } from '../components/ItemRow.js';
import type { FormValues } from '../forms/fields.js';
import { getItemPath, type ContentDefinition } from './definition.js';
import { MoveControls } from './MoveControls.js';
import { StatusBadge } from './StatusBadge.js';

function ItemBadges({ data, status, review }: StoredItem): JSX.Element {
  return (
    <div class="cluster">
      {'premium' in data && data.premium && (
        <Badge tone="purple" icon="lock-closed">
          Premium
        </Badge>
      )}
      {review && (
        <Badge tone="green" icon="shield-checkmark">
          Reviewed
        </Badge>
      )}
      {!review && status !== 'archived' && <Badge tone="gray">Awaiting review</Badge>}
      <StatusBadge status={status} />
    </div>
  );
}

interface ContentRowProps {
  definition: ContentDefinition;
  item: StoredItem;
  query: FormValues;
}

export function ContentRow({ definition, item, query }: ContentRowProps): JSX.Element {
  const { tile, details } = definition.summarizeItem(item);
  return (
    <ItemRow
      tile={tile}
      tone={definition.tone}
      title={item.title}
      href={getItemPath(item.type, item.data.id)}
      caption={details.filter(Boolean).join(' · ')}
    >
      <ItemBadges {...item} />
      {isOrderedType(item.type) && <MoveControls item={item} query={query} />}
    </ItemRow>
  );
}
