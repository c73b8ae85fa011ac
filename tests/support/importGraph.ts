import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { preProcessFile } from 'typescript';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..', '..');

/** An import from one subdirectory into another. */
export interface DirectoryImport {
  source: string;
  target: string;
  description: string;
}

/** Returns null for a package. */
function resolveImport(filePath: string, specifier: string): string | null {
  if (specifier.startsWith('@/')) return path.join(PROJECT_DIRECTORY, 'src', specifier.slice(2));
  return specifier.startsWith('.') ? path.resolve(path.dirname(filePath), specifier) : null;
}

/** Returns null unless `filePath` is inside a subdirectory of `rootPath`. */
function getSubdirectory(rootPath: string, filePath: string): string | null {
  const [name, ...remainder] = path.relative(rootPath, filePath).split(path.sep);
  return name !== '..' && remainder.length > 0 ? name : null;
}

/** Lists the imports between the subdirectories of `directory`, type imports included. */
export function listDirectoryImports(directory: string): DirectoryImport[] {
  const rootPath = path.join(PROJECT_DIRECTORY, directory);
  const fileNames = readdirSync(rootPath, { recursive: true, encoding: 'utf8' });
  return fileNames
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .flatMap((fileName) => {
      const filePath = path.join(rootPath, fileName);
      const source = getSubdirectory(rootPath, filePath);
      const { importedFiles } = preProcessFile(readFileSync(filePath, 'utf8'));
      return importedFiles.flatMap(({ fileName: specifier }) => {
        const importedPath = resolveImport(filePath, specifier);
        const target = importedPath && getSubdirectory(rootPath, importedPath);
        if (!source || !target || source === target) return [];
        return { source, target, description: `${fileName} imports ${specifier}` };
      });
    });
}

function listReachableDirectories(imports: DirectoryImport[], start: string): Set<string> {
  const directories = new Set([start]);
  for (const directory of directories) {
    for (const { source, target } of imports) {
      if (source === directory) directories.add(target);
    }
  }
  return directories;
}

/** Describes each import whose target directory leads back to its source. */
export function findCyclicImports(imports: DirectoryImport[]): string[] {
  return imports
    .filter(({ source, target }) => listReachableDirectories(imports, target).has(source))
    .map(({ description }) => description);
}
