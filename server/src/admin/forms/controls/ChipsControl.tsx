import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon } from '../../components/Icon.js';
import type { ChoiceField } from '../fields.js';
import type { ControlProps } from './controlProps.js';
import { Fieldset } from './Fieldset.js';

export function ChipsControl(props: ControlProps<ChoiceField>): JSX.Element {
  const { path, field, form } = props;
  const type = field.kind === 'checkboxes' ? 'checkbox' : 'radio';
  return (
    <Fieldset {...props}>
      <div class="cluster">
        {Object.entries(field.options).map(([value, label]) => (
          <label class="option chip">
            <input type={type} name={path} value={value} checked={form.values.has(path, value)} />
            <Icon name="checkmark" />
            {label}
          </label>
        ))}
      </div>
    </Fieldset>
  );
}
