import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from './errors.js';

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
    if (c.req.header('Transfer-Encoding')) return limitChunkedBody(c, next);

    const byteCount = Number(c.req.header('Content-Length') ?? 0);
    if (byteCount > maxBytes) {
      throw new ApiError('payload_too_large', `${message}, received ${byteCount}`);
    }
    return next();
  };
}
