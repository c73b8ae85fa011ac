import type { PropsWithChildren } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { ControlProps } from './controlProps.js';
import { FieldMessages } from './FieldMessages.js';

export function LabeledField({ children, ...props }: PropsWithChildren<ControlProps>): JSX.Element {
  return (
    <div class="field" data-width={props.field.width}>
      <label class="field-label" for={props.path}>
        {props.field.label}
      </label>
      {children}
      <FieldMessages {...props} />
    </div>
  );
}
