import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import type { FoodLog, HealthInfo } from '@/lib/types';
import { CAREGIVER, OWNER, TWIN } from '@tests/support/accountFixtures';
import { buildBaby, buildFoodLog } from '@tests/support/factories';
import { answerPicker, fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';
import { respondWithJson } from '@tests/support/testNetwork';

const DOCTOR_LINE = 'Spoonlet can’t diagnose. Talk to your doctor.';

const FPIES_INFO: HealthInfo = {
  title: 'About FPIES',
  summary: 'It affects the gut.',
  sourceName: 'Example Health',
  url: 'https://health.example/fpies',
  reviewerRole: 'allergist',
  reviewedAt: null,
};

async function openReportSheet(eggOverrides: Partial<FoodLog> = {}) {
  const meal = { mealId: 'breakfast', eatenAt: new Date(2027, 0, 9, 9).toISOString() };
  await renderApp('/allergens', {
    foodLogs: [
      buildFoodLog({ ...meal, foodId: 'egg', ...eggOverrides }),
      buildFoodLog({ ...meal, foodId: 'oats' }),
    ],
  });
  await tapButton('Report a reaction');
  await tapButton(/Egg and Oats/);
  await screen.findByText('Léa’s reaction');
}

describe('the doctor line', () => {
  it.each([
    '/allergens',
    '/allergens/egg',
    '/reactions',
    '/reactions/report',
    '/urgent-notice',
    '/moderate-reaction',
    '/first-aid',
    '/health/Z91.018',
  ])('is on %s', async (path) => {
    await renderApp(path);

    expect(await screen.findByText(DOCTOR_LINE)).toBeVisible();
  });

  it('is in the report sheet', async () => {
    await openReportSheet();

    expect(screen.getByText(DOCTOR_LINE)).toBeVisible();
  });
});

describe('Report a reaction', () => {
  it('offers the meals of the twin who reacted', async () => {
    await renderApp('/reactions/report', {
      babies: [buildBaby(), TWIN],
      foodLogs: [buildFoodLog({ foodId: 'egg', babyId: TWIN.id })],
    });

    await tapByRole('radio', 'Noé');
    await tapButton(/Egg/);

    expect(await screen.findByText('Noé’s reaction')).toBeVisible();
  });

  it('selects Severe and offers the call for mild signs in two body systems', async () => {
    await openReportSheet();
    await tapByRole('checkbox', 'New or itchy rash');
    expect(screen.queryByText('Call 911')).toBeNull();

    await tapButton(/Tummy/);
    await tapByRole('checkbox', 'Loose poop or upset tummy');

    expect(screen.getByRole('radio', { name: 'Severe' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Moderate' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Call 911' })).toBeVisible();
  });

  it('saves nothing for an untouched report', async () => {
    await openReportSheet();

    await tapButton('Save');

    expect(screen.getByText(/^Choose what you noticed/)).toBeVisible();
  });

  it('returns to the chosen severity when an emergency sign is unticked', async () => {
    await openReportSheet();
    await tapByRole('radio', 'Mild');
    await tapButton(/Breathing/);

    await tapByRole('checkbox', 'Trouble breathing');
    await tapByRole('checkbox', 'Trouble breathing');

    expect(screen.getByRole('radio', { name: 'Mild' })).toBeChecked();
  });

  it('leads from the moderate screen back to the editor', async () => {
    await openReportSheet();
    await tapByRole('checkbox', 'Puffy eyes');
    await tapButton('Save');

    await tapButton(/Add to Léa’s reaction/);

    expect(await screen.findByRole('radio', { name: 'Moderate' })).toBeChecked();
  });

  it('leads from the Urgent Notice to the reaction in the history', async () => {
    await openReportSheet();
    await tapByRole('radio', 'Severe');
    await tapButton('Save');

    await tapButton(/Add to Léa’s reaction/);

    expect(await screen.findByRole('button', { name: /^Edit reaction to Egg/ })).toBeVisible();
  });

  it('counts a symptom that was logged earlier toward the two body systems', async () => {
    await openReportSheet({ reaction: 'moderate', symptoms: ['localized_urticaria'] });

    await tapButton(/Tummy/);
    await tapByRole('checkbox', /^Vomited once/);

    expect(screen.getByRole('button', { name: 'Call 911' })).toBeVisible();
  });

  it('opens the Urgent Notice with every food of the meal paused', async () => {
    await openReportSheet();

    await tapByRole('checkbox', 'Swollen lips or face');
    await tapButton('Save');

    expect(await screen.findByText('Egg and oats are paused')).toBeVisible();
    expect(screen.getByText('Call emergency services now if you see')).toBeVisible();
  });

  it('opens the moderate screen with only the selected food paused', async () => {
    await openReportSheet();

    await tapByRole('checkbox', 'Puffy eyes');
    await tapByRole('checkbox', 'Oats');
    await tapButton('Save');

    expect(await screen.findByText('Egg is paused')).toBeVisible();
    expect(screen.getByText('Call Léa’s doctor today')).toBeVisible();
  });

  it('names the twin who reacted on the moderate screen', async () => {
    await renderApp('/moderate-reaction?mealId=breakfast', {
      babies: [buildBaby(), TWIN],
      foodLogs: [buildFoodLog({ mealId: 'breakfast', babyId: TWIN.id, reaction: 'moderate' })],
    });

    expect(await screen.findByText('Call Noé’s doctor today')).toBeVisible();
  });

  it('shows a mild reaction in the history with its delay and the rest of the meal', async () => {
    await openReportSheet();

    await tapByRole('radio', 'Mild');
    await tapByRole('checkbox', 'Oats');
    await tapButton('When it started');
    await tapButton(/^Start time/);
    await answerPicker(new Date(2027, 0, 9, 10, 20));
    await tapButton('Save');

    expect(await screen.findByText('Ruled out: Oats')).toBeVisible();
    expect(screen.getByText('Started 1 hr 20 min after the meal')).toBeVisible();
  });

  it('refuses an onset before the meal and keeps the symptoms', async () => {
    await openReportSheet();
    await tapByRole('checkbox', 'Puffy eyes');

    await tapButton('When it started');
    await tapByRole('radio', 'Right away');
    await tapButton(/^Start day/);
    await answerPicker(new Date(2027, 0, 8));
    await tapButton('Save');

    expect(screen.getByText('The start time can’t be before the meal.')).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'Puffy eyes' })).toBeChecked();
  });
});

describe('reaction history', () => {
  const foodLogs = [
    buildFoodLog({ foodId: 'oats', reaction: 'severe', symptoms: ['repeated_vomiting'] }),
  ];

  it('opens a reaction for editing', async () => {
    await renderApp('/reactions', { foodLogs });

    await tapButton('Edit reaction to Oats');

    expect(await screen.findByRole('radio', { name: 'Severe' })).toBeChecked();
  });

  it('shows the duration, treatment and note that an edit adds', async () => {
    await renderApp('/reactions', { foodLogs });
    await tapButton('Edit reaction to Oats');

    await tapButton('How long it lasted');
    await tapByRole('radio', '2 hr');
    await tapButton('What was given or done');
    await tapByRole('checkbox', 'Called the doctor');
    await tapButton('Reaction note');
    await fillField('Anything else for the doctor?', 'Slept afterward');
    await tapButton('Save');

    await screen.findByText('Reaction saved');
    for (const text of ['Lasted about 2 hr', 'Called the doctor', 'Slept afterward']) {
      expect(await screen.findByText(text)).toBeVisible();
    }
  });

  it('removes a mistaken reaction after asking to end its pause', async () => {
    await renderApp('/reactions', { foodLogs });
    await tapButton('Edit reaction to Oats');

    await tapButton('Remove this reaction');
    await tapButton('Save');
    await tapButton('Save and end the pause');

    expect(await screen.findByText('No reactions logged')).toBeVisible();
  });

  it('undoes a removal that is not saved yet', async () => {
    await renderApp('/reactions', { foodLogs });
    await tapButton('Edit reaction to Oats');

    await tapButton('Remove this reaction');
    await tapButton('Keep the reaction');

    expect(screen.getByRole('radio', { name: 'Severe' })).toBeChecked();
  });

  it.each(['/reactions', '/diary', '/foods/banana'])('names the reporter on %s', async (path) => {
    const log = buildFoodLog({
      eatenAt: new Date(2027, 0, 9, 9).toISOString(),
      reaction: 'mild',
      createdByUserId: OWNER.userId,
      reportedByUserId: CAREGIVER.userId,
    });

    await renderApp(path, {
      foodLogs: [log],
      members: [OWNER, { ...CAREGIVER, displayName: 'Sam' }],
    });

    expect(await screen.findByText(/reported by Sam$/i)).toBeVisible();
  });

  it('says that the allergens of a food missing from the catalog are unknown', async () => {
    await renderApp('/reactions', {
      foodLogs: [buildFoodLog({ foodId: 'satay', reaction: 'mild' })],
    });

    expect(await screen.findByText('Allergens unknown: check the label')).toBeVisible();
  });

  it('leads from repeated vomiting to the FPIES source without showing its code', async () => {
    const routes = { 'GET /health/K52.21': respondWithJson(FPIES_INFO) };
    await renderApp('/reactions', { foodLogs, routes });

    await tapButton(/About repeated vomiting and FPIES/);
    await tapButton(/Read the full text/);

    expect(screen.getByText('It affects the gut.')).toBeVisible();
    expect(screen.queryByText(/K52/)).toBeNull();
    expect(openBrowserAsync).toHaveBeenCalledWith('https://health.example/fpies');
  });
});

describe('Health Info', () => {
  it('loads on retry once the connection is back', async () => {
    const routes = {};
    await renderApp('/health/K52.21', { routes });
    await screen.findByText('Health information needs a connection.');

    Object.assign(routes, { 'GET /health/K52.21': respondWithJson(FPIES_INFO) });
    await tapButton('Try again');

    expect(await screen.findByText('About FPIES')).toBeVisible();
  });
});
