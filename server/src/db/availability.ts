/** Connection errors, exhausted resources, shutdowns, and statement, lock and idle timeouts. */
const SQLSTATE_PATTERN = /^(08...|53...|57...|55P03|25P03)$/;

const SOCKET_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/** pg gives its own errors no code. */
const DRIVER_ERROR_MESSAGES = new Set([
  'Client has encountered a connection error and is not queryable',
  'Connection terminated due to connection timeout',
  'Connection terminated unexpectedly',
  'Query read timeout',
  'timeout exceeded when trying to connect',
]);

/** Reports whether a statement failed because PostgreSQL is unreachable, overloaded or too slow. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message }: NodeJS.ErrnoException = error;
  return (
    SQLSTATE_PATTERN.test(code) ||
    SOCKET_ERROR_CODES.has(code) ||
    DRIVER_ERROR_MESSAGES.has(message)
  );
}
