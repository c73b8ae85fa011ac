/** Returns a function that calls `compute` once for each key. */
export function memoizeByKey<Input, Output extends object | string>(
  compute: (input: Input) => Output,
  getKey: (input: Input) => string,
): (input: Input) => Output {
  const outputs = new Map<string, Output>();
  return (input) => {
    const key = getKey(input);
    const output = outputs.get(key) ?? compute(input);
    outputs.set(key, output);
    return output;
  };
}
