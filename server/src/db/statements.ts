const textsByName = new Map<string, string>();

/** Returns a named prepared statement, whose text is built on the first use of `name`. */
export function getStatement(
  name: string,
  buildText: () => string,
): { name: string; text: string } {
  const text = textsByName.get(name) ?? buildText();
  textsByName.set(name, text);
  return { name, text };
}
