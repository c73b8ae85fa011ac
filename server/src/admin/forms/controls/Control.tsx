import type { JSX } from 'hono/jsx/jsx-runtime';
import { listChildNodes, type FieldNode } from '../fields.js';
import { ChipsControl } from './ChipsControl.js';
import { ColorControl } from './ColorControl.js';
import type { ControlProps } from './controlProps.js';
import { Fieldset } from './Fieldset.js';
import { LinkControl } from './LinkControl.js';
import { ListControl } from './ListControl.js';
import { PictureControl } from './PictureControl.js';
import { SelectControl } from './SelectControl.js';
import { TextControl } from './TextControl.js';
import { ToggleControl } from './ToggleControl.js';

/** Renders a field of any kind with its label, hint and error. */
export function Control({ field, ...props }: ControlProps): JSX.Element {
  const renderChild = (node: FieldNode): JSX.Element => <Control {...node} form={props.form} />;
  switch (field.kind) {
    case 'text':
      return <TextControl {...props} field={field} />;
    case 'integer':
      return <TextControl {...props} field={{ ...field, kind: 'text', inputMode: 'numeric' }} />;
    case 'quantity':
      return <TextControl {...props} field={{ ...field, kind: 'text' }} />;
    case 'lines':
      return <TextControl {...props} field={{ ...field, kind: 'text', lineCount: 2 }} />;
    case 'link':
      return <LinkControl {...props} field={field} />;
    case 'select':
      return <SelectControl {...props} field={field} />;
    case 'radios':
    case 'checkboxes':
      return <ChipsControl {...props} field={field} />;
    case 'toggle':
      return <ToggleControl {...props} field={field} />;
    case 'color':
      return <ColorControl {...props} field={field} />;
    case 'picture':
      return <PictureControl {...props} field={field} />;
    case 'list':
      return <ListControl {...props} field={field} renderRow={renderChild} />;
    case 'group':
      return (
        <Fieldset {...props} field={field}>
          <div class="fields">
            {listChildNodes({ path: props.path, field }, props.form.values).map(renderChild)}
          </div>
        </Fieldset>
      );
  }
}
