import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Fields, LinkField } from '../fields.js';
import { getText } from '../formValues.js';
import { getTargetLabel, listLinkTargets, type LinkTargets } from '../linkTargets.js';
import { getAriaAttributes, type ControlProps } from './controlProps.js';
import { LabeledField } from './LabeledField.js';

function getListId({ type }: LinkTargets): string {
  return `${type}-suggestions`;
}

/** Needs the page's `LinkSuggestions`. */
export function LinkControl(props: ControlProps<LinkField>): JSX.Element {
  const { targets } = props.field;
  return (
    <LabeledField {...props}>
      <input
        type="text"
        name={props.path}
        value={getTargetLabel(targets, getText(props.form.values, props.path))}
        list={getListId(targets)}
        placeholder={`Type to find a ${targets.noun}`}
        {...getAriaAttributes(props)}
      />
    </LabeledField>
  );
}

interface LinkSuggestionsProps {
  fields: Fields;
}

/** Renders each list of targets once, however many controls use it. */
export function LinkSuggestions({ fields }: LinkSuggestionsProps): JSX.Element {
  const distinctTargets = new Set(Object.values(fields).flatMap(listLinkTargets));
  return (
    <>
      {[...distinctTargets].map((targets) => (
        <datalist id={getListId(targets)}>
          {[...targets.labelsById.values()].map((label) => (
            <option value={label} />
          ))}
        </datalist>
      ))}
    </>
  );
}
