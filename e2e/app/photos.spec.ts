import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { addMember, createClientFor } from '../support/households';
import { openLogSheet, saveLogSheet, selectFood } from '../support/logSheet';
import { drawRashJpeg, printDoctorReport, takePhoto } from '../support/photos';

test('a photo taken offline reaches a second phone and its PDF, and no other household', async ({
  phone,
  secondPhone,
}) => {
  const ownerEmail = await createAccount();
  await phone.signIn(ownerEmail);
  await phone.goOffline();
  await openLogSheet(phone);
  await selectFood(phone, 'Egg');
  await phone.tap('radio', 'Mild');
  await takePhoto(phone, await drawRashJpeg(phone));
  await expect(phone.getByRole('button', 'View photo 1')).toBeVisible();
  await saveLogSheet(phone);

  await phone.launchApp('/reactions');
  await expect(phone.getByText('Saved on this phone, waiting to sync')).toBeVisible();
  const uploadResponse = phone.page.waitForResponse('**/photos/*/file');
  await phone.goOnline();
  const [, , id = ''] = new URL((await uploadResponse).url()).pathname.split('/');

  await secondPhone.signIn(await addMember(ownerEmail, 'Sam'));
  await secondPhone.tapButton('Reactions');
  const thumbnail = secondPhone.getByRole('button', 'View photo 1').locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalHeight', 1280);

  const pdf = await printDoctorReport(secondPhone);
  expect(pdf.toString('latin1')).toMatch(/\/Subtype \/Image\s+\/Width 960\s+\/Height 1280/);

  const otherHouseholdApi = await createClientFor(await createAccount());
  const download = otherHouseholdApi.get('/photos/{id}/file', { path: { id } });
  await expect(download).rejects.toMatchObject({ status: 404 });
});
