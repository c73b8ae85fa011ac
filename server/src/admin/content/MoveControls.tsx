import type { JSX } from 'hono/jsx/jsx-runtime';
import type { StoredItem } from '../../content/contentTypes.js';
import { ConfirmButton } from '../components/ConfirmButton.js';
import { IconButton } from '../components/IconButton.js';
import type { FormValues } from '../forms/fields.js';
import { getItemPath } from './definition.js';

interface MoveControlsProps {
  item: StoredItem;
  /** The list's query. Its `moved` value names the button that takes the focus back. */
  query: FormValues;
}

export function MoveControls({ item, query }: MoveControlsProps): JSX.Element {
  const action = `${getItemPath(item)}/move?${query.toString()}`;
  const positionField = (
    <label>
      <span class="field-label">New position, where 1 comes first</span>
      <input type="number" name="destination" min={1} required />
    </label>
  );
  return (
    <div class="move-controls">
      <form method="post" action={action}>
        {['up', 'down'].map((direction) => (
          <IconButton
            icon={`arrow-${direction}`}
            label={`Move ${direction}`}
            name="destination"
            value={direction}
            autofocus={query.get('moved') === `${item.id}:${direction}`}
          />
        ))}
      </form>
      <form method="post" action={action}>
        <ConfirmButton
          id={`move-${item.id}`}
          label="Move to…"
          question="Move to which position?"
          body={positionField}
        >
          <button class="button primary">Move</button>
        </ConfirmButton>
      </form>
    </div>
  );
}
