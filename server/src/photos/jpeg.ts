import { ApiError } from '../http/errors.js';

export const MAX_JPEG_BYTES = 2 * 1024 * 1024;

const START_MARKER = Buffer.from([0xff, 0xd8, 0xff]);
const END_MARKER = Buffer.from([0xff, 0xd9]);

/** Checks the size and the outer markers. The server never decodes the image itself. */
export function parseJpeg(base64: string): Buffer {
  const byteCount = Buffer.byteLength(base64, 'base64');
  if (byteCount > MAX_JPEG_BYTES) {
    const message = `base64 must encode at most ${MAX_JPEG_BYTES} bytes, received ${byteCount}`;
    throw new ApiError('payload_too_large', message);
  }

  const bytes = Buffer.from(base64, 'base64');
  const isJpeg =
    bytes.subarray(0, START_MARKER.length).equals(START_MARKER) &&
    bytes.subarray(-END_MARKER.length).equals(END_MARKER);
  // Buffer.from skips invalid characters, which shortens its result.
  if (!isJpeg || bytes.length !== byteCount) {
    throw new ApiError('invalid_request', 'base64 must encode a complete JPEG file');
  }
  return bytes;
}
