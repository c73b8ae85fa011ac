import path from 'node:path';
import type { FoodLog } from '@/lib/types';
import { buildFoodLog } from '@tests/support/factories';
import { createAccount, getPastInstant } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { choosePhotos, drawRashJpeg, printDoctorReport } from '../support/photos';
import { captureElement, captureScreen } from '../support/screenshots';

const FILE_URL_PATTERN = '**/photos/*/file';

function buildReactionLogs(): FoodLog[] {
  const eggLog = buildFoodLog({
    foodId: 'egg',
    amount: 'taste',
    eatenAt: getPastInstant({ minutes: 180 }),
    reaction: 'moderate',
    symptoms: ['eyelid_swelling', 'contact_erythema'],
    reactionOnsetAt: getPastInstant({ minutes: 165 }),
    reactionDurationMinutes: 120,
    treatments: ['skin_cleaning', 'doctor_call'],
    reactionNote: 'It began around her mouth. She kept playing and fed as usual.',
  });
  const { mealId, eatenAt } = eggLog;
  return [
    eggLog,
    buildFoodLog({ mealId, eatenAt, amount: 'lots', isRuledOut: true }),
    buildFoodLog({ foodId: 'strawberry', reaction: 'mild', eatenAt: getPastInstant({ days: 9 }) }),
  ];
}

async function captureField(phone: Phone, name: string): Promise<void> {
  await captureElement(phone, name, phone.getByRole('button', 'Remove this reaction'));
}

async function openEditor(phone: Phone): Promise<string> {
  const email = await createAccount({ foodLogs: buildReactionLogs() });
  await phone.signIn(email);
  await phone.tapButton('Reactions');
  await phone.tapButton('Edit reaction to Egg');
  return email;
}

test('photo field, viewer and report', async ({ phone }) => {
  await openEditor(phone);
  await phone.tapButton('Take photo');
  await phone.tapButton('Deny');
  await captureField(phone, 'photo-field-denied');
  await choosePhotos(phone, [Buffer.from('not an image')]);
  await captureField(phone, 'photo-field-error');

  await choosePhotos(phone, [
    await drawRashJpeg(phone, 1),
    await drawRashJpeg(phone, 2),
    await drawRashJpeg(phone, 3, { width: 1600, height: 1200 }),
  ]);
  await phone.tapButton('View photo 1');
  await captureScreen(phone, 'photo-viewer');
  await phone.tapButton('Done');
  await captureField(phone, 'photo-field-full');

  await phone.tapButton('Save');
  await expect(phone.getByText('Reaction saved')).toBeVisible();
  await printDoctorReport(phone, path.join(OUTPUT_DIRECTORY, 'doctor-report.pdf'));
});

test('photo transfer states', async ({ phone, secondPhone }) => {
  const email = await openEditor(phone);
  await phone.goOffline();
  await choosePhotos(phone, [await drawRashJpeg(phone, 1), await drawRashJpeg(phone, 2)]);
  await expect(phone.getByRole('button', 'View photo 2')).toBeVisible();
  await phone.tapButton('Save');
  await expect(phone.getByRole('button', /^View photo 2. Saved/).locator('img')).toBeVisible();
  await captureElement(
    phone,
    'photos-upload-pending',
    phone.getByText('Saved on this phone, waiting'),
  );

  // The server refuses an empty file.
  await phone.page.route(FILE_URL_PATTERN, (route) => route.continue({ postData: { base64: '' } }));
  await phone.goOnline();
  await expect(phone.getByRole('button', /^View photo \d. Only on this phone/)).toHaveCount(2);
  await captureElement(phone, 'photos-upload-rejected', phone.getByText('Only on this phone'));

  await secondPhone.signIn(email);
  await secondPhone.tapButton('Reactions');
  const pendingText = secondPhone.getByText('Waiting for the phone that added it');
  await expect(pendingText).toBeVisible();
  await captureElement(secondPhone, 'photos-remote-pending', pendingText);
});

test('a reaction that was open when the app ended behind the camera', async ({ phone }) => {
  await openEditor(phone);
  await phone.tapButton('Take photo');
  await expect(phone.getByRole('button', 'Allow')).toBeVisible();

  await phone.launchApp('/');

  await expect(phone.page.getByText('This isn’t saved yet')).toBeVisible();
  await captureScreen(phone, 'photo-recovered-meal');
});
