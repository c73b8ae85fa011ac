import { assertMigrated } from '../db/migrationStatus.js';
import { emailSchema } from '../http/schemas.js';
import { OperatorError } from '../operatorError.js';
import { addStaffMember } from '../staff/queries.js';
import { runCommand } from './runCommand.js';

await runCommand(async (pool) => {
  const argument = process.argv.slice(2).join(' ');
  const { success, data: email } = emailSchema.safeParse(argument);
  if (!success) {
    throw new OperatorError(
      `EMAIL must be one email address, received "${argument}". Usage: npm run staff:add -- EMAIL`,
    );
  }
  await assertMigrated(pool);
  const isAdded = await addStaffMember(pool, email, new Date());
  return isAdded
    ? `Added ${email}, who can sign in at /admin.`
    : `${email} is already on the staff.`;
});
