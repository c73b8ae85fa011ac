export interface Option<Value> {
  value: Value;
  label: string;
}

/** Converts a table of labels to options, in the table's key order. */
export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  const values = Object.keys(labels) as Value[];
  return values.map((value) => ({ value, label: labels[value] }));
}
