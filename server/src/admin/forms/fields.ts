import type { PictureContext, PictureSet } from '../pictures.js';
import type { LinkTargets } from './linkTargets.js';

/** Option labels by value, in display order. */
export type Options = Readonly<Record<string, string>>;

interface SectionHeading {
  title: string;
  description?: string;
}

interface FieldBase {
  label: string;
  hint?: string;
  /** The share of a row that the field takes on a wide screen. Defaults to the whole row. */
  width?: 'sixth' | 'third' | 'half' | 'twoThirds';
  /** Parses as null while nothing is entered. */
  isNullable?: boolean;
  /** Opens a card that holds this field and the following ones. */
  startsSection?: SectionHeading;
}

export interface TextField extends FieldBase {
  kind: 'text';
  /** Renders a text area of at least this height. */
  lineCount?: number;
  /** Shows a character counter. */
  maxLength?: number | null;
  inputMode?: 'email' | 'url' | 'numeric';
  autocomplete?: string;
  autofocus?: boolean;
}

export interface NumberField extends FieldBase {
  /** `quantity` accepts fractions. */
  kind: 'integer' | 'quantity';
}

/** Parses to one string per line. */
export interface LinesField extends FieldBase {
  kind: 'lines';
}

/** Takes the name of another item, and parses to its id. */
export interface LinkField extends FieldBase {
  kind: 'link';
  targets: LinkTargets;
}

export interface ChoiceField extends FieldBase {
  kind: 'select' | 'radios' | 'checkboxes';
  options: Options;
  isNumeric?: boolean;
  /** The label of a select's empty option, which parses as null. */
  emptyLabel?: string;
}

export interface ToggleField extends FieldBase {
  kind: 'toggle';
}

export interface ColorField extends FieldBase {
  kind: 'color';
}

export interface PictureField extends FieldBase {
  kind: 'picture';
  pictureSet: PictureSet;
  /** The path of the color field that tints the chosen picture. */
  colorPath?: string;
  /** Tints of the pictures to choose from, by id. They default to the color field's value. */
  optionColors?: ReadonlyMap<string, string>;
  /** Returns the serving or recipe whose picture is the field at `path`. */
  readContext?: (values: FormValues, path: string) => PictureContext;
}

export interface GroupField extends FieldBase {
  kind: 'group';
  fields: Fields;
}

export interface ListField extends FieldBase {
  kind: 'list';
  row: Field;
  maxRowCount: number;
}

export type Field =
  | TextField
  | NumberField
  | LinesField
  | LinkField
  | ChoiceField
  | ToggleField
  | ColorField
  | PictureField
  | GroupField
  | ListField;

/** Fields by the name of the property that they edit. */
export type Fields = Record<string, Field>;

interface FormSection extends SectionHeading {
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

export type FormEntry = [path: string, text: string];

export function listSections(fields: Fields): FormSection[] {
  const sections: FormSection[] = [];
  for (const [name, field] of Object.entries(fields)) {
    if (field.startsSection) sections.push({ ...field.startsSection, fields: {} });
    const section = sections.at(-1);
    if (!section) throw new Error(`The first field must have startsSection, received "${name}"`);
    section.fields[name] = field;
  }
  return sections;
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

/** Omits the outermost label of a nested field: "Step 2" needs no "Steps" before it. */
export function formatFieldName(ancestry: FieldNode[]): string {
  const nodes = ancestry.length > 1 ? ancestry.slice(1) : ancestry;
  return nodes.map(({ field }) => field.label).join(' › ');
}

/** Returns the entries of the field at `sourcePath`, as they would be at `targetPath`. */
export function copyEntries(
  values: FormValues,
  sourcePath: string,
  targetPath: string,
): FormEntry[] {
  return [...values]
    .filter(([path]) => isWithinPath(path, sourcePath))
    .map(([path, text]) => [targetPath + path.slice(sourcePath.length), text]);
}
