import { writeFile } from 'node:fs/promises';
import { OPENAPI_FILE_URL, renderOpenApiDocument } from './openApiDocument.js';

await writeFile(OPENAPI_FILE_URL, renderOpenApiDocument());
