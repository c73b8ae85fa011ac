import type { JSX } from 'hono/jsx/jsx-runtime';
import { getText } from '../formValues.js';
import { getAriaAttributes, type ControlProps } from './controlProps.js';
import { LabeledField } from './LabeledField.js';

export function ColorControl(props: ControlProps): JSX.Element {
  const color = getText(props.form.values, props.path);
  return (
    <LabeledField {...props}>
      <input type="color" name={props.path} value={color} {...getAriaAttributes(props)} />
    </LabeledField>
  );
}
