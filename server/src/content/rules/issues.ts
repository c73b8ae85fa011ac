export interface FieldIssue {
  /** The field's dotted path, such as `ingredients.2.foodId`. */
  path: string;
  /** Addressed to the editor. */
  message: string;
}

/** A field shows one message, so this keeps the first of `messages` that is not null. */
export function listIssues(path: string, ...messages: (string | null)[]): FieldIssue[] {
  const message = messages.find((candidate) => candidate !== null);
  return message === undefined ? [] : [{ path, message }];
}

export function prefixPaths(prefix: string, issues: FieldIssue[]): FieldIssue[] {
  return issues.map(({ path, message }) => ({ path: `${prefix}.${path}`, message }));
}
