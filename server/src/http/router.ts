import { OpenAPIHono, type z } from '@hono/zod-openapi';
import type { User } from '../user.js';
import type { CursorPosition } from './cursors.js';
import { ApiError, errorBodySchema } from './errors.js';
import { createValidationErrorBody } from './validation.js';

/** Read with the session, so that a pull without changes needs no further statement. */
export interface SyncState extends CursorPosition {
  /** False if no invitation has the user's address. */
  mayBeInvited: boolean;
}

export interface AppEnv {
  /** Set by requireSession. */
  Variables: { user: User; sessionToken: string; syncState: SyncState };
}

export type Router = OpenAPIHono<AppEnv>;

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (result.success) return;
      const input = 'data' in result ? result.data : undefined;
      const { code, message, fieldErrors } = createValidationErrorBody(result.error, input);
      throw new ApiError(code, message, { fieldErrors });
    },
  });
}

export function defineJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function defineJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> & { description: string } {
  return { description, content: { 'application/json': { schema } } };
}

export function defineErrorResponse(
  description: string,
): JsonContent<typeof errorBodySchema> & { description: string } {
  return defineJsonResponse(errorBodySchema, description);
}
