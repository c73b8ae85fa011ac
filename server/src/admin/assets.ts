import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { etag } from 'hono/etag';
import { HTTPException } from 'hono/http-exception';
import { buildCutPicture } from '../shared/cuts/cutPicture.js';
import { isCutShape } from '../shared/cuts/cutShapes.js';
import { tintSchema } from './pictures.js';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));
const PICTURE_DIRECTORY = path.join(PUBLIC_DIRECTORY, 'illustrations', 'pictures');

const FONT_MODULES = [
  '@fontsource/inter/files/inter-latin-400-normal.woff2',
  '@fontsource/inter/files/inter-latin-600-normal.woff2',
  '@fontsource/quicksand/files/quicksand-latin-700-normal.woff2',
];

function setCacheControl(directives: string): MiddlewareHandler {
  return async (c, next) => {
    await next();
    if (c.res.ok) c.header('Cache-Control', directives);
  };
}

/** Styles, scripts, fonts and pictures. They need no session, since the sign-in page uses them. */
export function createAssetRoutes(): Hono {
  const router = new Hono();
  const cacheForOneDay = setCacheControl('public, max-age=86400');

  for (const fontModule of FONT_MODULES) {
    const file = createRequire(import.meta.url).resolve(fontModule);
    router.get(`/fonts/${path.basename(file)}`, cacheForOneDay, serveStatic({ path: file }));
  }

  router.get('/illustrations/cuts/:cut', cacheForOneDay, (c) => {
    const cut = c.req.param('cut');
    if (!isCutShape(cut)) throw new HTTPException(404);
    const { color, foodId = '', texture = 'finger', foodIds = '' } = c.req.query();
    const svg = buildCutPicture({
      cut,
      foodId,
      texture,
      color: tintSchema.parse(color),
      foodIds: foodIds.split(','),
    });
    return c.body(svg, 200, { 'Content-Type': 'image/svg+xml' });
  });

  const pictureFiles = new Map(
    readdirSync(PICTURE_DIRECTORY).map((name) => [
      path.parse(name).name,
      path.join(PICTURE_DIRECTORY, name),
    ]),
  );
  router.get('/illustrations/pictures/:id', cacheForOneDay, async (c) => {
    const file = pictureFiles.get(c.req.param('id'));
    if (file?.endsWith('.webp')) {
      return c.body(await readFile(file), 200, { 'Content-Type': 'image/webp' });
    }
    if (!file?.endsWith('.svg')) throw new HTTPException(404);
    const tint = tintSchema.parse(c.req.query('color'));
    const svg = (await readFile(file, 'utf8')).replace('<svg ', `<svg color="${tint}" `);
    return c.body(svg, 200, { 'Content-Type': 'image/svg+xml' });
  });

  const serveFile = serveStatic({
    root: path.join(PUBLIC_DIRECTORY, 'admin'),
    rewriteRequestPath: (requestPath) => requestPath.replace('/admin/assets', ''),
  });
  router.on('GET', ['/styles/*', '/scripts/*'], etag(), setCacheControl('no-cache'), serveFile);

  return router;
}
