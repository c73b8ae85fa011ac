import { z } from '@hono/zod-openapi';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  account_deleted: 401,
  unauthorized: 401,
  owner_required: 403,
  not_found: 404,
  baby_not_found: 404,
  already_member: 409,
  household_changed: 409,
  household_choice_required: 409,
  household_has_members: 409,
  household_not_empty: 409,
  id_conflict: 409,
  membership_unconfirmed: 409,
  owner_cannot_leave: 409,
  photo_limit_reached: 409,
  receipt_already_used: 409,
  role_changed: 409,
  baby_deleted: 410,
  cursor_expired: 410,
  server_restored: 410,
  payload_too_large: 413,
  invalid_receipt: 422,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
} as const satisfies Record<string, ContentfulStatusCode>;

type ErrorCode = keyof typeof STATUS_BY_CODE;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_CODE) as ErrorCode[]).openapi('ErrorCode'),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .openapi('ErrorBody');

export type ErrorBody = z.infer<typeof errorBodySchema>;

interface ApiErrorOptions extends ErrorOptions {
  fieldErrors?: Record<string, string>;
  headers?: Record<string, string>;
}

/** An error that is sent to the client. Its code determines the HTTP status. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: ContentfulStatusCode;
  readonly body: ErrorBody;
  readonly headers: Record<string, string>;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.status = STATUS_BY_CODE[code];
    this.body = { code, message, fieldErrors: options.fieldErrors };
    this.headers = options.headers ?? {};
  }
}

export function createDatabaseUnavailableError(cause: unknown): ApiError {
  return new ApiError('database_unavailable', 'The database does not answer', { cause });
}

export function createRateLimitError(reason: string, retrySeconds: number): ApiError {
  return new ApiError('rate_limited', `${reason}; retry in ${retrySeconds} seconds`, {
    headers: { 'Retry-After': `${retrySeconds}` },
  });
}
