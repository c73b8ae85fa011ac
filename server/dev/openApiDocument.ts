import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { createPool } from '../src/db/pool.js';
import { systemClock } from '../src/dependencies.js';
import { rejectingReceiptVerifier } from '../src/entitlement/receiptVerifier.js';
import { createLogger } from '../src/logger.js';
import { MemoryMailer } from './memoryMailer.js';
import { DEV_SETTINGS } from './settings.js';

export const OPENAPI_FILE_URL = new URL('../openapi.json', import.meta.url);

/** OpenAPI allows only string discriminators, and the API's one union has a boolean. */
function omitDiscriminator(key: string, value: unknown): unknown {
  return key === 'discriminator' ? undefined : value;
}

/** Returns the text of openapi.json. No request is handled, so the pool never connects. */
export function renderOpenApiDocument(): string {
  const config = parseConfig(DEV_SETTINGS);
  const logger = createLogger('silent');
  const app = createApp({
    pool: createPool(config.databaseUrl, logger),
    mailer: new MemoryMailer(),
    receiptVerifier: rejectingReceiptVerifier,
    clock: systemClock,
    logger,
    config,
  });
  app.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });
  const document = app.getOpenAPI31Document({
    openapi: '3.1.0',
    info: {
      title: 'Spoonlet API',
      version: '1.0.0',
      description:
        'Every error is an ErrorBody. Besides the codes that an operation lists, it can return ' +
        'invalid_request (400), unauthorized (401), payload_too_large (413), rate_limited (429), ' +
        'internal_error (500) or database_unavailable (503).',
    },
    security: [{ session: [] }],
  });
  return `${JSON.stringify(document, omitDiscriminator, 2)}\n`;
}
