import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HTTPException } from 'hono/http-exception';
import { ApiError } from './errors.js';

/** One character and a separator, so a usual batch is too short to need counting. */
const MIN_VALUE_LENGTH = 2;

/** Returns null for a chunked body. */
export function getDeclaredByteCount(c: Context): number | null {
  return c.req.header('Transfer-Encoding') ? null : Number(c.req.header('Content-Length') ?? 0);
}

/**
 * Uses hono's bodyLimit for chunked bodies only. It opens the body as a web stream, which is slow
 * and keeps the server from discarding the rest of a refused body.
 */
export function limitBodySize(maxBytes: number): MiddlewareHandler {
  const message = `The request body must be at most ${maxBytes} bytes`;
  const limitChunkedBody = bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new ApiError('payload_too_large', message, { headers: { Connection: 'close' } });
    },
  });

  return (c, next) => {
    const byteCount = getDeclaredByteCount(c);
    if (byteCount === null) return limitChunkedBody(c, next);
    if (byteCount > maxBytes) {
      throw new ApiError('payload_too_large', `${message}, received ${byteCount}`);
    }
    return next();
  };
}

/** Counts the commas and opening brackets outside strings, and stops past `maxCount`. */
function countJsonValues(text: string, maxCount: number): number {
  let count = 0;
  let isInString = false;
  for (let index = 0; index < text.length && count <= maxCount; index += 1) {
    const character = text[index];
    if (character === '\\') index += 1;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && (character === ',' || character === '[' || character === '{'))
      count += 1;
  }
  return count;
}

function countFormValues(text: string, maxCount: number): number {
  return text.split('&', maxCount + 1).length;
}

const VALUE_COUNTERS = { json: countJsonValues, form: countFormValues };

/** Refuses a body before it is parsed: the 3 bytes of `{},` take 64 bytes of heap afterwards. */
export function limitValueCount(
  format: keyof typeof VALUE_COUNTERS,
  maxCount: number,
): MiddlewareHandler {
  return async (c, next) => {
    const text = await c.req.text().catch((cause: unknown) => {
      throw new HTTPException(400, { message: 'The request body is incomplete', cause });
    });
    const isLongEnough = text.length >= maxCount * MIN_VALUE_LENGTH;
    if (isLongEnough && VALUE_COUNTERS[format](text, maxCount) > maxCount) {
      throw new ApiError(
        'payload_too_large',
        `The request body must have at most ${maxCount} values`,
      );
    }
    await next();
  };
}
