import type { JSX } from 'hono/jsx/jsx-runtime';
import { getAriaAttributes, type ControlProps } from './controlProps.js';
import { LabeledField } from './LabeledField.js';

export function ToggleControl(props: ControlProps): JSX.Element {
  return (
    <LabeledField {...props}>
      <input
        class="toggle"
        type="checkbox"
        role="switch"
        name={props.path}
        checked={props.form.values.has(props.path)}
        {...getAriaAttributes(props)}
      />
    </LabeledField>
  );
}
