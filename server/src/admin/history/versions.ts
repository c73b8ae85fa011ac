import { isDeepStrictEqual } from 'node:util';
import { INPUT_SCHEMAS } from '../../content/contentTypes.js';
import type { HistoryEntry } from '../../content/historyQueries.js';
import { fillFromDefaults, fillFromSource } from '../../content/missingFields.js';
import { listFieldChanges, type FieldChange } from '../forms/fieldChanges.js';
import type { Fields, FormValues } from '../forms/fields.js';
import { toFormValues } from '../forms/formValues.js';

/** A history entry, or an item as it is now. */
type Version = Pick<HistoryEntry, 'type' | 'data'>;

export function getVersionValues(fields: Fields, { type, data }: Version): FormValues {
  return toFormValues(fields, fillFromDefaults(data, INPUT_SCHEMAS[type]));
}

/** A field that did not exist at `earlier` keeps its current value. */
export function getRestoredVersion(earlier: Version, current: Version): Version {
  return { type: earlier.type, data: fillFromSource(earlier.data, current.data) };
}

export function listVersionChanges(fields: Fields, before: Version, after: Version): FieldChange[] {
  // A history page compares up to 50 pairs, so equal fields are not converted.
  const differingFields = Object.fromEntries(
    Object.entries(fields).filter(
      ([name]) => !isDeepStrictEqual(before.data[name], after.data[name]),
    ),
  );
  return listFieldChanges(
    differingFields,
    getVersionValues(differingFields, before),
    getVersionValues(differingFields, after),
  );
}
