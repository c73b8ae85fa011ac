import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon } from '../../components/Icon.js';
import { findErrorMessage, type ControlProps } from './controlProps.js';

export function FieldMessages(props: ControlProps): JSX.Element {
  const errorMessage = findErrorMessage(props);
  return (
    <div id={`${props.path}-messages`} class="field-messages">
      {errorMessage && (
        <p class="field-error">
          <Icon name="alert-circle" />
          {errorMessage}
        </p>
      )}
      {props.field.hint && <p class="caption">{props.field.hint}</p>}
    </div>
  );
}
