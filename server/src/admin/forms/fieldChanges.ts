import { formatPictureName } from '../../content/labels.js';
import {
  listChildNodes,
  listFieldNodes,
  type Field,
  type FieldNode,
  type Fields,
  type FormValues,
} from './fields.js';
import { getText, getValueKey } from './formValues.js';
import { getTargetLabel } from './linkTargets.js';

export interface FieldChange {
  label: string;
  kind: Field['kind'];
  beforeText: string;
  afterText: string;
}

function formatMembers(node: FieldNode, values: FormValues): string {
  return listChildNodes(node, values)
    .map((member) => ({ label: member.field.label, text: formatValue(member, values) }))
    .filter(({ text }) => text !== '')
    .map(({ label, text }) => `${label}: ${text.replaceAll('\n', ', ')}`)
    .join(' · ');
}

/** Returns a field's value as readable text, with one line for each row of a list. */
export function formatValue(node: FieldNode, values: FormValues): string {
  const { path, field } = node;
  const text = getText(values, path).trim();
  switch (field.kind) {
    case 'group':
      return formatMembers(node, values);
    case 'list':
      return listChildNodes(node, values)
        .map((row) => formatValue(row, values) || '(empty)')
        .join('\n');
    case 'select':
    case 'radios':
    case 'checkboxes':
      return Object.entries(field.options)
        .filter(([value]) => values.has(path, value))
        .map(([, label]) => label)
        .join(', ');
    case 'link':
      return getTargetLabel(field.targets, text);
    case 'toggle':
      return values.has(path) ? 'Yes' : 'No';
    case 'picture':
      return formatPictureName(text);
    case 'color':
      return text.toUpperCase();
    default:
      return text;
  }
}

/** Lists the form's fields, with each group replaced by its members. */
export function listUngroupedNodes(fields: Fields): FieldNode[] {
  return listFieldNodes(fields).flatMap((node) => {
    if (node.field.kind !== 'group') return node;
    return listFieldNodes(node.field.fields, `${node.path}.`).map(({ path, field }) => ({
      path,
      field: { ...field, label: `${node.field.label} › ${field.label}` },
    }));
  });
}

export function listFieldChanges(
  fields: Fields,
  before: FormValues,
  after: FormValues,
): FieldChange[] {
  return listUngroupedNodes(fields)
    .filter((node) => getValueKey(node, before) !== getValueKey(node, after))
    .map((node) => ({
      label: node.field.label,
      kind: node.field.kind,
      beforeText: formatValue(node, before),
      afterText: formatValue(node, after),
    }));
}
