import { findCyclicImports, listDirectoryImports } from '@tests/support/importGraph';

it.each(['src', 'src/components', 'server/src'])(
  'has no import cycle between the directories of %s',
  (root) => {
    expect(findCyclicImports(listDirectoryImports(root))).toEqual([]);
  },
);

it('reports exactly the imports of a cycle', () => {
  const imports = ['ab', 'bc', 'ca', 'cd'].map((description) => {
    const [source, target] = description;
    return { source, target, description };
  });

  expect(findCyclicImports(imports)).toEqual(['ab', 'bc', 'ca']);
});
