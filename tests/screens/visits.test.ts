import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { buildProgress } from '@tests/support/factories';
import { fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';
import { recordVisit } from '@tests/support/visits';
import { buildHivesLog } from '@tests/support/visitSession';

async function chooseAnswer(subject: string, answer: string) {
  const radio = within(await screen.findByLabelText(subject)).getByRole('radio', { name: answer });
  await act(async () => fireEvent.press(radio));
}

it('clears a meal of egg, yogurt and banana from Today with one confirmation', async () => {
  await renderApp('/', { foodLogs: ['egg', 'yogurt', 'banana'].map(buildHivesLog) });

  await tapButton(/Talk to your doctor about a reaction/);
  for (const subject of ['Egg', 'Milk', 'Banana']) await chooseAnswer(subject, 'Cleared');
  expect(screen.getByText(/^Waits its turn/)).toBeVisible();
  await tapButton('Save');
  await tapButton('Yes, our doctor agreed');

  expect(await screen.findByText('Leave out milk')).toBeVisible();
  expect(screen.queryByText(/Talk to your doctor about a reaction/)).toBeNull();
});

it('saves nothing when the parent does not confirm that a doctor agreed', async () => {
  await renderApp('/allergens/egg', { foodLogs: [buildHivesLog('egg')] });

  await tapButton('Resume');
  expect(screen.getByText(/^Moderate reaction after egg on Jan 8 · A few hives/)).toBeVisible();
  await tapByRole('radio', 'Cleared');
  await tapButton('Save');
  await tapButton('Not yet');
  await tapButton('Close');
  await tapButton('Discard');

  expect(await screen.findByText('Paused after a reaction')).toBeVisible();
});

it('marks an allergen that was introduced before as already eaten', async () => {
  await renderApp('/allergens/egg', {
    foodLogs: [buildHivesLog('egg')],
    progress: [buildProgress({ state: 'introduced', introducedAt: '2026-12-20T12:00:00.000Z' })],
  });

  await tapButton('Resume');
  await tapByRole('radio', 'Cleared');
  await tapByRole('checkbox', /^Already eaten/);
  await tapButton('Save');
  await tapButton('Yes, our doctor agreed');

  expect(await screen.findByText('Introduced')).toBeVisible();
});

it('asks before a correction ends a confirmed allergy, and lists the corrected visit', async () => {
  await renderApp('/visits', {
    foodLogs: [buildHivesLog('banana')],
    prepareSession: (session) => recordVisit(session, { banana: 'allergy' }),
  });

  await tapButton(/Confirmed allergy/);
  await tapByRole('radio', 'Still waiting');
  await fillField('Note for the report', 'Skin test on Monday');
  await tapButton('Save');
  await tapButton('It’s not an allergy');

  expect(await screen.findByRole('button', { name: /Still waiting/ })).toHaveTextContent(
    /Skin test on Monday/,
  );
});
