import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Omits an error's other properties: those of a pg error can quote a whole row. */
function serializeError(error: NodeJS.ErrnoException): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
