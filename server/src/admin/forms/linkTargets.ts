import type { ContentType } from '../../content/contentTypes.js';
import type { FieldIssue } from '../../content/rules/issues.js';
import type { ItemTitle } from '../../content/queries.js';
import { normalizeName } from '../../names.js';
import { listChildNodes, type Field, type FieldNode, type FormValues } from './fields.js';

/** The items that a link field can name. */
export interface LinkTargets {
  type: ContentType;
  noun: string;
  /** Each label is unique, and equals no other item's id. */
  labelsById: Map<string, string>;
  idsByNormalizedLabel: Map<string, string>;
}

/** Among items of one title, a published one keeps it as its label, and the others add their id. */
export function createLinkTargets(
  type: ContentType,
  noun: string,
  items: ItemTitle[],
): LinkTargets {
  const labelsById = new Map(items.map(({ id, title }) => [id, title]));
  const idsByNormalizedLabel = new Map<string, string>();
  const getRank = ({ status }: ItemTitle): number => (status === 'published' ? 0 : 1);
  for (const { id, title, status } of items.toSorted((a, b) => getRank(a) - getRank(b))) {
    const isOtherId = title !== id && labelsById.has(title);
    const isAmbiguous = isOtherId || idsByNormalizedLabel.has(normalizeName(title));
    const label = isAmbiguous ? `${title} (${status}, ${id})` : title;
    labelsById.set(id, label);
    idsByNormalizedLabel.set(normalizeName(label), id);
  }
  return { type, noun, labelsById, idsByNormalizedLabel };
}

/** `text` is a stored id, or a label as an editor typed it. */
export function findTargetId(targets: LinkTargets, text: string): string | undefined {
  if (targets.labelsById.has(text)) return text;
  return text === '' ? undefined : targets.idsByNormalizedLabel.get(normalizeName(text));
}

/** Text that names no item stays as typed. */
export function getTargetLabel(targets: LinkTargets, text: string): string {
  return targets.labelsById.get(findTargetId(targets, text) ?? text) ?? text;
}

export function listLinkTargets(field: Field): LinkTargets[] {
  if (field.kind === 'link') return [field.targets];
  if (field.kind === 'list') return listLinkTargets(field.row);
  return field.kind === 'group' ? Object.values(field.fields).flatMap(listLinkTargets) : [];
}

export function findLinkIssues(node: FieldNode, values: FormValues): FieldIssue[] {
  const { path, field } = node;
  if (field.kind !== 'link') {
    return listChildNodes(node, values).flatMap((child) => findLinkIssues(child, values));
  }
  const text = values.get(path)?.trim();
  if (!text || findTargetId(field.targets, text)) return [];
  const message = `“${text}” isn’t in the library. Choose another ${field.targets.noun} from the list.`;
  return [{ path, message }];
}
