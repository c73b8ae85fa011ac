import { splitLines } from '../../shared/lines.js';
import { formatValue } from './fieldChanges.js';
import {
  copyEntries,
  listChildNodes,
  listFieldNodes,
  type FieldNode,
  type Fields,
  type FormEntry,
  type FormValues,
  type ListField,
} from './fields.js';
import { getValueKey } from './formValues.js';
import { mergeRows, type Side } from './mergeRows.js';

export interface FieldConflict {
  path: string;
  /** The other editor's value, as readable text. */
  storedText: string;
}

/** Where one side holds a field. A row's path differs by side once rows are added or removed. */
interface FieldSource {
  path: string;
  values: FormValues;
}

type Sources = Record<Side, FieldSource>;

interface Merge {
  entries: FormEntry[];
  conflicts: FieldConflict[];
}

function mapSides<Result>(convert: (side: Side) => Result): Record<Side, Result> {
  return {
    baseline: convert('baseline'),
    stored: convert('stored'),
    submitted: convert('submitted'),
  };
}

function getChildSource({ path, values }: FieldSource, name: string | number): FieldSource {
  return { path: `${path}.${name}`, values };
}

function copySource({ path, values }: FieldSource, targetPath: string): Merge {
  return { entries: copyEntries(values, path, targetPath), conflicts: [] };
}

function joinMerges(merges: Merge[]): Merge {
  return {
    entries: merges.flatMap((merge) => merge.entries),
    conflicts: merges.flatMap((merge) => merge.conflicts),
  };
}

/** Keeps each editor's additions and removals. */
function mergeSets({ path, field }: FieldNode, sources: Sources): Merge {
  const { baseline, stored, submitted } = mapSides(
    (side) => new Set(sources[side].values.getAll(sources[side].path).flatMap(splitLines)),
  );
  const members = [...new Set([...stored, ...submitted])].filter(
    (member) => !baseline.has(member) || (stored.has(member) && submitted.has(member)),
  );
  const texts = field.kind === 'lines' ? [members.join('\n')] : members;
  return { entries: texts.map((text) => [path, text]), conflicts: [] };
}

function mergeLists({ path, field }: FieldNode<ListField>, sources: Sources): Merge | null {
  const listRowKeys = ({ path, values }: FieldSource): string[] =>
    listChildNodes({ path, field }, values).map((row) => getValueKey(row, values));
  const rows = mergeRows(mapSides((side) => listRowKeys(sources[side])));
  if (!rows || rows.length > field.maxRowCount) return null;

  const rowMerges = rows.map((row, index) => {
    const rowPath = `${path}.${index}`;
    if ('side' in row) return copySource(getChildSource(sources[row.side], row.index), rowPath);
    const rowSources = mapSides((side) => getChildSource(sources[side], row[side]));
    return mergeField({ path: rowPath, field: field.row }, rowSources);
  });
  return joinMerges([{ entries: [[path, String(rows.length)]], conflicts: [] }, ...rowMerges]);
}

/** Returns null for a field that has no parts to merge. */
function mergeParts({ path, field }: FieldNode, sources: Sources): Merge | null {
  if (field.kind === 'checkboxes' || field.kind === 'lines') {
    return mergeSets({ path, field }, sources);
  }
  if (field.kind === 'list') return mergeLists({ path, field }, sources);
  if (field.kind !== 'group') return null;
  const memberMerges = Object.entries(field.fields).map(([name, member]) => {
    const memberSources = mapSides((side) => getChildSource(sources[side], name));
    return mergeField({ path: `${path}.${name}`, field: member }, memberSources);
  });
  return joinMerges(memberMerges);
}

function mergeField(node: FieldNode, sources: Sources): Merge {
  const { path, field } = node;
  const { stored, submitted } = sources;
  const keys = mapSides((side) =>
    getValueKey({ path: sources[side].path, field }, sources[side].values),
  );
  if (keys.stored === keys.baseline || keys.stored === keys.submitted) {
    return copySource(submitted, path);
  }
  if (keys.submitted === keys.baseline) return copySource(stored, path);

  const storedText = formatValue({ path: stored.path, field }, stored.values);
  const conflict = { ...copySource(submitted, path), conflicts: [{ path, storedText }] };
  return mergeParts(node, sources) ?? conflict;
}

/**
 * Merges down to single rows and checkboxes. A value that only one editor changed takes that change.
 * A value that both changed stays as submitted, and is reported with the stored one.
 */
export function mergeEdits(
  fields: Fields,
  valuesBySide: Record<Side, FormValues>,
): { values: FormValues; conflicts: FieldConflict[] } {
  const merges = listFieldNodes(fields).map((node) => {
    const sources = mapSides((side) => ({ path: node.path, values: valuesBySide[side] }));
    return mergeField(node, sources);
  });
  const { entries, conflicts } = joinMerges(merges);
  return { values: new URLSearchParams(entries), conflicts };
}
