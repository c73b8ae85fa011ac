import type { z } from '@hono/zod-openapi';
import type { Context, Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { StaffMember } from '../staff/queries.js';

export interface AdminEnv {
  /** Set for every route that requires a staff session. */
  Variables: { staffMember: StaffMember; openQuestionCount: number; changeRequestCount: number };
}

export type AdminRouter = Hono<AdminEnv>;
export type AdminContext = Context<AdminEnv>;

/** Returns the path's `:id`. An id that `schema` refuses names nothing, hence the 404. */
export function readIdParameter(c: Context, schema: z.ZodType<string>): string {
  const { success, data: id } = schema.safeParse(c.req.param('id'));
  if (!success) throw new HTTPException(404);
  return id;
}
