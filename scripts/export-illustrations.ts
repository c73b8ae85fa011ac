import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildIllustrationFiles, EXPORT_DIRECTORY } from './illustrationFiles';

const files = buildIllustrationFiles();

rmSync(EXPORT_DIRECTORY, { recursive: true, force: true });
for (const [relativePath, content] of files) {
  const filePath = path.join(EXPORT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}
console.log(`Wrote ${files.size} files to ${EXPORT_DIRECTORY}`);
