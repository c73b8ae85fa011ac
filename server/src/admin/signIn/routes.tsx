import { Hono } from 'hono';
import { codeRequestSchema, verificationRequestSchema } from '../../auth/schemas.js';
import {
  consumeSignInCode,
  enforceCodeRequestLimits,
  sendSignInCode,
} from '../../auth/signInCodes.js';
import type { AppDependencies } from '../../dependencies.js';
import { getClientAddress } from '../../http/clientAddress.js';
import { enforceRateLimit } from '../../http/rateLimits.js';
import { findStaffMember } from '../../staff/queries.js';
import { createStaffSession } from '../../staff/sessions.js';
import { createFormState } from '../forms/controls/controlProps.js';
import type { FormValues } from '../forms/fields.js';
import { readFormValues } from '../forms/formValues.js';
import { validateInput } from '../forms/validation.js';
import { CodePage } from './CodePage.js';
import { EmailPage } from './EmailPage.js';
import { setSessionCookie } from './sessionCookie.js';

const WRONG_CODE_ISSUE = {
  path: 'code',
  message: 'That code is wrong or has expired. Check it, or send a new one.',
};

const NOT_STAFF_ISSUE = {
  path: 'code',
  message: 'This address isn’t on the staff. Ask an editor to add it, or use another email.',
};

/** Returns the form's email address if its code is valid. */
async function verifyEmail(
  { pool, clock }: AppDependencies,
  values: FormValues,
): Promise<string | null> {
  const { success, data } = verificationRequestSchema.safeParse(Object.fromEntries(values));
  if (!success) return null;
  const isValid = await consumeSignInCode(pool, { ...data, purpose: 'staff' }, clock.now());
  return isValid ? data.email : null;
}

export function createSignInRoutes(dependencies: AppDependencies): Hono {
  const { pool, clock, config } = dependencies;
  const router = new Hono();

  router.get('/', (c) => c.render(<EmailPage form={createFormState()} />));

  router.post('/', async (c) => {
    const values = await readFormValues(c.req);
    const request = validateInput(codeRequestSchema, Object.fromEntries(values));
    if (!request.isValid) {
      c.status(422);
      return c.render(<EmailPage form={{ values, issues: request.issues }} />);
    }
    const { email } = request.data;
    const clientAddress = getClientAddress(c, config);
    await enforceCodeRequestLimits(dependencies, { email, purpose: 'staff', clientAddress });
    // Every address gets a code, so that neither latency nor a mail failure reveals who is staff.
    await sendSignInCode(dependencies, email, 'staff');
    return c.render(<CodePage form={createFormState(new URLSearchParams({ email }))} />);
  });

  router.post('/code', async (c) => {
    await enforceRateLimit(dependencies, 'verificationsPerClient', getClientAddress(c, config));
    const values = await readFormValues(c.req);
    const email = await verifyEmail(dependencies, values);
    const staffMember = email && (await findStaffMember(pool, email));
    if (!staffMember) {
      const issue = email ? NOT_STAFF_ISSUE : WRONG_CODE_ISSUE;
      c.status(422);
      return c.render(<CodePage form={{ values, issues: [issue] }} />);
    }
    setSessionCookie(c, await createStaffSession(pool, staffMember.id, clock.now()), config);
    return c.redirect('/admin', 303);
  });

  return router;
}
