import type { FieldIssue } from '../../../content/rules/issues.js';
import type { Field, FieldNode, FormValues } from '../fields.js';

export interface FormState {
  values: FormValues;
  issues: FieldIssue[];
}

export interface ControlProps<FieldType extends Field = Field> extends FieldNode<FieldType> {
  form: FormState;
}

interface AriaAttributes {
  id: string;
  'aria-describedby'?: string;
  'aria-invalid'?: 'true';
}

export function createFormState(values: FormValues = new URLSearchParams()): FormState {
  return { values, issues: [] };
}

export function findErrorMessage({ path, form }: ControlProps): string | undefined {
  return form.issues.find((issue) => issue.path === path)?.message;
}

/** Returns the attributes that associate a control with the output of `FieldMessages`. */
export function getAriaAttributes(props: ControlProps): AriaAttributes {
  const hasError = findErrorMessage(props) !== undefined;
  return {
    id: props.path,
    'aria-describedby': hasError || props.field.hint ? `${props.path}-messages` : undefined,
    'aria-invalid': hasError ? 'true' : undefined,
  };
}
