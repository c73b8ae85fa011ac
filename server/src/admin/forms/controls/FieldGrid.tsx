import type { JSX } from 'hono/jsx/jsx-runtime';
import { listFieldNodes, type Fields } from '../fields.js';
import { Control } from './Control.js';
import type { FormState } from './controlProps.js';

interface FieldGridProps {
  fields: Fields;
  form: FormState;
}

export function FieldGrid({ fields, form }: FieldGridProps): JSX.Element {
  return (
    <div class="fields">
      {listFieldNodes(fields).map((node) => (
        <Control {...node} form={form} />
      ))}
    </div>
  );
}
