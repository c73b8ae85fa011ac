import pino, { type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Omits an error's other properties: those of a pg error can quote a whole row. */
function serializeError(error: NodeJS.ErrnoException): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/**
 * Writes to stdout in batches, which saves a system call per request. Pino flushes it on exit. A
 * write of at most 4,096 bytes to a pipe is atomic, so the lines of several workers stay whole.
 */
export function createBufferedStdout(): DestinationStream {
  return pino.destination({ sync: false, minLength: 3072, maxWrite: 4096, periodicFlush: 250 });
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
