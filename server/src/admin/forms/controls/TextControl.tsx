import type { JSX } from 'hono/jsx/jsx-runtime';
import type { TextField } from '../fields.js';
import { getText } from '../formValues.js';
import { getAriaAttributes, type ControlProps } from './controlProps.js';
import { LabeledField } from './LabeledField.js';

export function TextControl(props: ControlProps<TextField>): JSX.Element {
  const { lineCount, maxLength, inputMode, autofocus, autocomplete = 'off' } = props.field;
  const text = getText(props.form.values, props.path);
  const attributes = { name: props.path, autocomplete, autofocus, ...getAriaAttributes(props) };
  return (
    <LabeledField {...props}>
      {lineCount ? (
        <textarea rows={lineCount} {...attributes}>
          {text}
        </textarea>
      ) : (
        <input type="text" inputmode={inputMode} value={text} {...attributes} />
      )}
      {maxLength && (
        <p class="counter caption">
          <span data-counter-for={props.path}>{text.length}</span> / {maxLength}
        </p>
      )}
    </LabeledField>
  );
}
