import type { PropsWithChildren } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { getAriaAttributes, type ControlProps } from './controlProps.js';
import { FieldMessages } from './FieldMessages.js';

export function Fieldset({ children, ...props }: PropsWithChildren<ControlProps>): JSX.Element {
  return (
    <fieldset class="field" data-width={props.field.width} {...getAriaAttributes(props)}>
      <legend class="field-label">{props.field.label}</legend>
      {children}
      <FieldMessages {...props} />
    </fieldset>
  );
}
