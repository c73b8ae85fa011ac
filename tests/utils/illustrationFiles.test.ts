import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildIllustrationFiles, EXPORT_DIRECTORY } from '@/../scripts/illustrationFiles';
import openApiDocument from '@/../server/openapi.json';

const { IllustrationId } = openApiDocument.components.schemas;
const files = buildIllustrationFiles();

function listPictureIds(directory: string): string[] {
  return [...files.keys()]
    .map((filePath) => path.parse(filePath))
    .filter(({ dir, name }) => dir === directory && name !== 'LICENSE')
    .map(({ name }) => name);
}

function listExportedPaths(): string[] {
  return readdirSync(EXPORT_DIRECTORY).flatMap((directory) =>
    readdirSync(path.join(EXPORT_DIRECTORY, directory)).map((name) => `${directory}/${name}`),
  );
}

describe('buildIllustrationFiles', () => {
  it('has exactly one file for each id of the API enum', () => {
    expect(listPictureIds('pictures').sort()).toEqual([...IllustrationId.enum].sort());
  });

  it('uses only standard SVG paints in every drawing', () => {
    const standardPaintPattern = /"(none|currentColor|#[0-9A-F]{6}|rgb\(.+\)|url\(#[\w-]+\))"$/;
    const paints = [...files]
      .filter(([filePath]) => filePath.endsWith('.svg'))
      .flatMap(
        ([, content]) => content.toString().match(/(fill|stroke|stop-color)="[^"]*"/g) ?? [],
      );

    expect(paints).toContain('fill="currentColor"');
    expect(paints.filter((paint) => !standardPaintPattern.test(paint))).toEqual([]);
  });
});

describe('the output of npm run generate:illustrations', () => {
  it('has no missing or obsolete file', () => {
    expect(listExportedPaths().sort()).toEqual([...files.keys()].sort());
  });

  it('has no stale file', () => {
    const stalePaths = [...files]
      .filter(
        ([filePath, content]) =>
          !readFileSync(path.join(EXPORT_DIRECTORY, filePath)).equals(content),
      )
      .map(([filePath]) => filePath);

    expect(stalePaths).toEqual([]);
  });
});
