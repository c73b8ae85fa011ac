/** Returns a function that calls `compute` once for each key. */
export function memoizeByKey<Input, Output extends object | string>(
  compute: (input: Input) => Output,
  getKey: (input: Input) => string,
): (input: Input) => Output {
  const outputs = new Map<string, Output>();
  return (input) => {
    const key = getKey(input);
    let output = outputs.get(key);
    if (output === undefined) {
      output = compute(input);
      outputs.set(key, output);
    }
    return output;
  };
}

interface MemoBranches<Output> {
  get(input: unknown): MemoNode<Output> | undefined;
  set(input: unknown, branch: MemoNode<Output>): void;
}

interface MemoNode<Output> {
  objectBranches?: MemoBranches<Output>;
  primitiveBranches?: MemoBranches<Output>;
  result?: { output: Output };
}

/**
 * Returns a function that calls the pure function `compute` once for each list of identical
 * arguments. An output is released with any of its object arguments, and must not be mutated.
 */
export function memoizeByIdentity<Inputs extends [object, ...unknown[]], Output>(
  compute: (...inputs: Inputs) => Output,
): (...inputs: Inputs) => Output {
  const root: MemoNode<Output> = {};
  return (...inputs) => {
    const node = inputs.reduce<MemoNode<Output>>(getBranch, root);
    node.result ??= { output: compute(...inputs) };
    return node.result.output;
  };
}

function getBranch<Output>(node: MemoNode<Output>, input: unknown): MemoNode<Output> {
  const branches: MemoBranches<Output> =
    typeof input === 'object' && input !== null
      ? (node.objectBranches ??= new WeakMap())
      : (node.primitiveBranches ??= new Map());
  let branch = branches.get(input);
  if (!branch) {
    branch = {};
    branches.set(input, branch);
  }
  return branch;
}
