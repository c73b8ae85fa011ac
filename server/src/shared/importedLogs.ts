export const UNRECORDED_FIELDS = ['form', 'amount', 'liking', 'time'] as const;

type UnrecordedField = (typeof UNRECORDED_FIELDS)[number];

/** Stored for a value that is not recorded, since release 1.0 needs one. A time is stored as 00:00. */
export const PLACEHOLDER_VALUES = { form: 'mixed', amount: 'some', liking: 'neutral' } as const;

export const MAX_IMPORT_KEY_COUNT = 20;

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_DAY = 24 * 60;

interface RecordedValues extends Record<keyof typeof PLACEHOLDER_VALUES, string> {
  eatenAt: string;
  utcOffsetMinutes: number;
  unrecordedFields: UnrecordedField[];
}

/** Returns the log's `unrecordedFields` without those whose placeholder an edit has replaced. */
export function listUnrecordedFields(log: RecordedValues): UnrecordedField[] {
  return log.unrecordedFields.filter((field) =>
    field === 'time'
      ? (Date.parse(log.eatenAt) / MS_PER_MINUTE + log.utcOffsetMinutes) % MINUTES_PER_DAY === 0
      : log[field] === PLACEHOLDER_VALUES[field],
  );
}

/** In ascending precedence. */
export const IMPORT_STATES = ['undone', 'unchanged', 'changed'] as const;

export type ImportState = (typeof IMPORT_STATES)[number];

/**
 * A parent's edit or deletion sets `updatedAt`, and an undo of the import does not. A log that was
 * not imported counts as changed.
 */
export function getImportState(log: {
  importMetadata: { importedAt: string } | null;
  updatedAt: string;
  deleted: boolean;
}): ImportState {
  if (log.importMetadata?.importedAt !== log.updatedAt) return 'changed';
  return log.deleted ? 'undone' : 'unchanged';
}
