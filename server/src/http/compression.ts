import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { Context, TypedResponse } from 'hono';
import { accepts } from 'hono/accepts';

const MIN_COMPRESSED_LENGTH = 1024;
/** Each output chunk is one task in the thread pool, and a typical full page fits in this one. */
const GZIP_OPTIONS = { level: constants.Z_BEST_SPEED, chunkSize: 128 * 1024 };

const gzipAsync = promisify(gzip);

type JsonResponse<Body> = Response & TypedResponse<Body, 200, 'json'>;

export function gzipText(text: string): Promise<Uint8Array<ArrayBuffer>> {
  return gzipAsync(text, GZIP_OPTIONS);
}

function acceptsGzip(c: Context): boolean {
  return (
    accepts(c, { header: 'Accept-Encoding', supports: ['gzip'], default: 'identity' }) === 'gzip'
  );
}

/**
 * Sends the JSON text of a `Body`, gzipped if it is large. For frequent requests, in place of hono's
 * compress(), which pipes even an empty JSON body through a CompressionStream.
 */
export async function sendCompressedJson<Body>(
  c: Context,
  text: string,
  gzippedText?: Uint8Array<ArrayBuffer>,
): Promise<JsonResponse<Body>> {
  const isCompressed = text.length >= MIN_COMPRESSED_LENGTH && acceptsGzip(c);
  const content = isCompressed ? (gzippedText ?? (await gzipText(text))) : text;
  if (isCompressed) c.header('Content-Encoding', 'gzip');
  const headers = { 'Content-Type': 'application/json', Vary: 'Accept-Encoding' };
  return c.newResponse(content, 200, headers) as JsonResponse<Body>;
}
