import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { OPENAPI_FILE_URL, renderOpenApiDocument } from '../../dev/openApiDocument.js';

it('keeps openapi.json in step with the routes', async () => {
  const committedDocument = await readFile(OPENAPI_FILE_URL, 'utf8');

  expect(committedDocument, 'Run `npm run generate:api` at the root').toBe(renderOpenApiDocument());
});
