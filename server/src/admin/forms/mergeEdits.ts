import { formatPictureName } from '../labels.js';
import {
  isWithinPath,
  listChildNodes,
  listFieldNodes,
  type FieldNode,
  type Fields,
  type FormValues,
} from './fields.js';
import { getText } from './formValues.js';

export interface FieldConflict {
  path: string;
  label: string;
  /** The other editor's value, as readable text. */
  storedText: string;
}

interface ConcurrentEdits {
  /** The values that the submitting editor opened. */
  baseline: FormValues;
  stored: FormValues;
  submitted: FormValues;
}

function formatChildren(node: FieldNode, values: FormValues): string[] {
  return listChildNodes(node, values)
    .map((child) => ({ label: child.field.label, text: formatValue(child, values) }))
    .filter(({ text }) => text !== '')
    .map(({ label, text }) => `${label}: ${text}`);
}

function formatValue(node: FieldNode, values: FormValues): string {
  const { path, field } = node;
  const text = getText(values, path).trim();
  switch (field.kind) {
    case 'group':
      return formatChildren(node, values).join(' · ');
    case 'list':
      return formatChildren(node, values).join('\n');
    case 'select':
    case 'radios':
    case 'checkboxes':
      return Object.entries(field.options)
        .filter(([value]) => values.has(path, value))
        .map(([, label]) => label)
        .join(', ');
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

/**
 * Merges field by field. A field that only one editor changed takes that change. A field that
 * both changed keeps the submitted value and is reported with the stored one.
 */
export function mergeEdits(
  fields: Fields,
  { baseline, stored, submitted }: ConcurrentEdits,
): { values: FormValues; conflicts: FieldConflict[] } {
  const entries: [string, string][] = [];
  const conflicts: FieldConflict[] = [];
  for (const node of listFieldNodes(fields)) {
    const baselineText = formatValue(node, baseline);
    const storedText = formatValue(node, stored);
    const submittedText = formatValue(node, submitted);

    const source = submittedText === baselineText ? stored : submitted;
    entries.push(...[...source].filter(([path]) => isWithinPath(path, node.path)));
    if (source === submitted && storedText !== baselineText && storedText !== submittedText) {
      conflicts.push({ path: node.path, label: node.field.label, storedText });
    }
  }
  return { values: new URLSearchParams(entries), conflicts };
}
