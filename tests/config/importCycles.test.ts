import { findCyclicImports, listDirectoryImports } from '@tests/support/importGraph';

it.each(['src', 'src/components'])('has no import cycle between the directories of %s', (root) => {
  expect(findCyclicImports(listDirectoryImports(root))).toEqual([]);
});

describe('the server', () => {
  const imports = listDirectoryImports('server/src');

  it('has no import cycle through sync', () => {
    const cyclicImports = findCyclicImports(imports);

    expect(cyclicImports.filter((description) => description.startsWith('sync/'))).toEqual([]);
  });

  it('has no import cycle between the directories of synced resources', () => {
    const directories = imports
      .filter(({ description }) => description.startsWith('sync/resources.ts'))
      .map(({ target }) => target);

    const resourceImports = imports.filter(({ source }) => directories.includes(source));

    expect(directories).toContain('foodLogs');
    expect(findCyclicImports(resourceImports)).toEqual([]);
  });
});

it('reports exactly the imports of a cycle', () => {
  const imports = ['ab', 'bc', 'ca', 'cd'].map((description) => {
    const [source, target] = description;
    return { source, target, description };
  });

  expect(findCyclicImports(imports)).toEqual(['ab', 'bc', 'ca']);
});
