import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon } from '../components/Icon.js';
import { formatValue, listUngroupedNodes } from '../forms/fieldChanges.js';
import type { Fields, FormValues } from '../forms/fields.js';

interface AllFieldsProps {
  fields: Fields;
  values: FormValues;
}

/** Includes the settings that steer the app, which a parent never reads. */
export function AllFields({ fields, values }: AllFieldsProps): JSX.Element {
  return (
    <details class="card disclosure">
      <summary>
        Every field and setting
        <Icon name="chevron-down" />
      </summary>
      <dl class="field-list">
        {listUngroupedNodes(fields).map((node) => (
          <div>
            <dt>{node.field.label}</dt>
            <dd class="plain-text">{formatValue(node, values) || 'None'}</dd>
          </div>
        ))}
      </dl>
    </details>
  );
}
