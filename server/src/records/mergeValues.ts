/** Compares objects by their JSON with sorted keys, because jsonb does not keep key order. */
function getIdentity(value: string | object): string {
  return typeof value === 'string' ? value : JSON.stringify(value, Object.keys(value).sort());
}

export function getUnion<Value extends string | object>(first: Value[], second: Value[]): Value[] {
  const entries = [...first, ...second].map((value) => [getIdentity(value), value] as const);
  return [...new Map(entries).values()];
}

/** Returns the value that comes later in `ranking`. */
export function getHigherRanked<Value>(
  ranking: readonly Value[],
  first: Value,
  second: Value,
): Value {
  return ranking.indexOf(second) > ranking.indexOf(first) ? second : first;
}
