import { z } from '@hono/zod-openapi';
import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { AppDependencies } from '../../dependencies.js';
import { emailSchema, uuidSchema } from '../../http/schemas.js';
import { addStaffMember, listStaff, removeStaffMember } from '../../staff/queries.js';
import { redirectWithNotice } from '../components/Notice.js';
import { createFormState } from '../forms/controls/controlProps.js';
import { readFormValues } from '../forms/formValues.js';
import { validateInput } from '../forms/validation.js';
import { readIdParameter, type AdminEnv, type AdminRouter } from '../router.js';
import { StaffPage } from './StaffPage.js';

const newMemberSchema = z.object({ email: emailSchema });

const DUPLICATE_ISSUE = { path: 'email', message: 'This person is already an editor.' };

export function createStaffRoutes({ pool, clock }: AppDependencies): AdminRouter {
  const router = new Hono<AdminEnv>();

  router.get('/', async (c) => {
    return c.render(<StaffPage staff={await listStaff(pool)} form={createFormState()} />);
  });

  router.post('/', async (c) => {
    const values = await readFormValues(c.req);
    const member = validateInput(newMemberSchema, Object.fromEntries(values));
    const isAdded = member.isValid && (await addStaffMember(pool, member.data.email, clock.now()));
    if (isAdded) return redirectWithNotice(c, '/admin/staff', 'staffAdded');

    const issues = member.isValid ? [DUPLICATE_ISSUE] : member.issues;
    c.status(422);
    return c.render(<StaffPage staff={await listStaff(pool)} form={{ values, issues }} />);
  });

  router.post('/:id/remove', async (c) => {
    const staffId = readIdParameter(c, uuidSchema);
    const isRemoved = await removeStaffMember(pool, { staffId, removerId: c.var.staffMember.id });
    if (!isRemoved) throw new HTTPException(404);
    return redirectWithNotice(c, '/admin/staff', 'staffRemoved');
  });

  return router;
}
