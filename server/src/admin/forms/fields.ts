import type { PictureSet } from '../pictures.js';

/** Option labels by value, in display order. */
export type Options = Readonly<Record<string, string>>;

interface FieldBase {
  label: string;
  hint?: string;
  /** The share of a row that the field takes on a wide screen. Defaults to the whole row. */
  width?: 'sixth' | 'third' | 'half';
}

export interface TextField extends FieldBase {
  kind: 'text';
  /** Renders a text area of at least this height. */
  lineCount?: number;
  /** Shows a character counter. */
  maxLength?: number | null;
  /** Parses empty text as null. */
  isNullable?: boolean;
  inputMode?: 'email' | 'url' | 'numeric';
  autocomplete?: string;
  autofocus?: boolean;
}

interface ParsedTextField extends FieldBase {
  /** `lines` parses to one string per line; `quantity` accepts fractions. */
  kind: 'integer' | 'quantity' | 'lines';
}

export interface ChoiceField extends FieldBase {
  kind: 'select' | 'radios' | 'checkboxes';
  options: Options;
  isNumeric?: boolean;
  /** The label of a select's empty option, which parses as null. */
  emptyLabel?: string;
}

interface SimpleField extends FieldBase {
  kind: 'toggle' | 'color';
}

export interface PictureField extends FieldBase {
  kind: 'picture';
  pictureSet: PictureSet;
  /** The path of the color field that tints the chosen picture. */
  colorPath?: string;
  /** Tints of the pictures to choose from, by id. They default to the color field's value. */
  optionColors?: ReadonlyMap<string, string>;
}

interface GroupField extends FieldBase {
  kind: 'group';
  fields: Fields;
}

export interface ListField extends FieldBase {
  kind: 'list';
  row: Field;
  maxRowCount: number;
}

export type Field =
  TextField | ParsedTextField | ChoiceField | SimpleField | PictureField | GroupField | ListField;

/** Fields by the name of the property that they edit. */
export type Fields = Record<string, Field>;

export interface FormSection {
  title: string;
  description?: string;
  fields: Fields;
}

/**
 * A form's text exactly as typed. Keys are the dotted paths that validation issues use
 * (`ingredients.2.qty`), and a list's own path holds its row count.
 */
export type FormValues = URLSearchParams;

export interface FieldNode<FieldType extends Field = Field> {
  path: string;
  field: FieldType;
}

export function listFieldNodes(fields: Fields, pathPrefix = ''): FieldNode[] {
  return Object.entries(fields).map(([name, field]) => ({ path: pathPrefix + name, field }));
}

/** Returns a group's members or a list's numbered rows, and nothing for any other field. */
export function listChildNodes({ path, field }: FieldNode, values: FormValues): FieldNode[] {
  if (field.kind === 'group') return listFieldNodes(field.fields, `${path}.`);
  if (field.kind !== 'list') return [];
  const rowCount = Math.min(Number(values.get(path)), field.maxRowCount);
  return Array.from({ length: rowCount }, (_, index) => ({
    path: `${path}.${index}`,
    field: { ...field.row, label: `${field.row.label} ${index + 1}` },
  }));
}

export function isWithinPath(path: string, ancestorPath: string): boolean {
  return path === ancestorPath || path.startsWith(`${ancestorPath}.`);
}

/** Returns the nodes that lead to `path`, outermost first. */
export function findAncestry(nodes: FieldNode[], path: string, values: FormValues): FieldNode[] {
  const node = nodes.find((candidate) => isWithinPath(path, candidate.path));
  return node ? [node, ...findAncestry(listChildNodes(node, values), path, values)] : [];
}
