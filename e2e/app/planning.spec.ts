import { readFile } from 'node:fs/promises';
import { createAccount, createDemoAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { addMember } from '../support/households';
import { logFood, saveLogSheet } from '../support/logSheet';
import type { Phone } from '../support/phone';
import { createToddlerAccount, planWeekFromToday, selectPlanDay } from '../support/plans';

/** Runs `action` on `phone`, and then has `otherPhone` pull what it pushed to `path`. */
async function runAndSync(
  phone: Phone,
  otherPhone: Phone,
  path: RegExp,
  action: () => Promise<void>,
): Promise<void> {
  await otherPhone.goOffline();
  await Promise.all([phone.page.waitForResponse(path), action()]);
  await otherPhone.goOnline();
}

test('one tap on Today plans the week offline, and two more log a meal', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await expect(phone.getByText('Try next')).toBeVisible();
  await phone.goOffline();

  await planWeekFromToday(phone);
  await phone.tapButton('Log lunch');
  await expect(phone.getByRole('button', 'Save')).toBeInViewport({ ratio: 1 });
  await saveLogSheet(phone);

  await expect(phone.getByRole('button', /Lunch · Liked/)).toBeVisible();
  await phone.tapButton('This week');
  await expect(phone.getByRole('radio', /, 1 meal$/)).toHaveCount(7);
});

test('a reaction marks the affected meals on both phones until they are replaced', async ({
  phone,
  secondPhone,
}) => {
  const ownerEmail = await createDemoAccount();
  const memberEmail = await addMember(ownerEmail, 'Sam');
  await Promise.all([phone.signIn(ownerEmail), secondPhone.signIn(memberEmail)]);

  await runAndSync(phone, secondPhone, /\/foodlogs$/, () =>
    logFood(phone, { foodName: 'Sweet potato', reaction: 'moderate' }),
  );
  await phone.page.goBack();
  for (const device of [phone, secondPhone]) {
    await expect(device.getByText('2 of Léa’s planned meals need a change.')).toBeVisible();
    await device.tapButton('This week');
    await selectPlanDay(device, 2);
    await expect(device.getByRole('button', /Dinner.*Don’t give: sweet potato/)).toBeVisible();
  }

  await runAndSync(secondPhone, phone, /\/plannedmeals$/, () =>
    secondPhone.tapButton('Replace them'),
  );
  for (const device of [phone, secondPhone]) {
    await expect(device.getByRole('radio', /, 3 meals$/)).toHaveCount(7);
    await expect(device.getByRole('button', /sweet potato/i)).toHaveCount(0);
  }
});

test('the fullest week prints on one page', async ({ phone, page }, testInfo) => {
  await phone.signIn(await createToddlerAccount());
  await planWeekFromToday(phone);
  await phone.tapButton('This week');
  const download = phone.page.waitForEvent('download');
  await phone.tapButton(/^Print the week/);

  await page.setContent(await readFile(await (await download).path(), 'utf8'));

  await expect(page.getByText('watch for 2 hours')).toHaveCount(3);
  for (const format of ['A4', 'Letter']) {
    const pdf = await page.pdf({ format, path: testInfo.outputPath(`${format}.pdf`) });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  }
});
