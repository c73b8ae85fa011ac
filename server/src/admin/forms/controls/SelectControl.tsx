import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon } from '../../components/Icon.js';
import type { ChoiceField } from '../fields.js';
import { getAriaAttributes, type ControlProps } from './controlProps.js';
import { LabeledField } from './LabeledField.js';

export function SelectControl(props: ControlProps<ChoiceField>): JSX.Element {
  const { path, field, form } = props;
  const selectedValue = form.values.get(path);
  return (
    <LabeledField {...props}>
      <div class="select">
        <select name={path} {...getAriaAttributes(props)}>
          <option value="">{field.emptyLabel ?? 'Choose…'}</option>
          {Object.entries(field.options).map(([value, label]) => (
            <option value={value} selected={value === selectedValue}>
              {label}
            </option>
          ))}
        </select>
        <Icon name="chevron-down" />
      </div>
    </LabeledField>
  );
}
