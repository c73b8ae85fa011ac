import { screen } from '@testing-library/react-native';
import * as babyService from '@/services/babyService';
import { BABY_ID } from '@tests/support/factories';
import { answerPicker, fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';
import { createTestSession } from '@tests/support/testSession';

const EDIT_PATH = `/babies/${BABY_ID}`;

async function submitBaby(name: string, birthDate: Date) {
  await fillField('Name', name);
  await tapButton(/^Birth date/);
  await answerPicker(birthDate);
  await tapButton('Save');
}

describe('Baby Setup', () => {
  it('opens the Dashboard after saving', async () => {
    await renderApp('/', { babies: [] });

    await submitBaby('Noé', new Date(2026, 5, 25));

    expect(await screen.findByText('6 months, 2 weeks')).toBeVisible();
  });

  it('creates one baby when Save is tapped again before the Dashboard appears', async () => {
    const { databaseStore } = await renderApp('/', { babies: [] });
    await screen.findByText('Meet your baby');
    jest.spyOn(babyService, 'listBabies').mockReturnValue(new Promise(() => {}));

    await submitBaby('Noé', new Date(2026, 5, 25));
    await tapButton('Save');

    const session = await createTestSession({ databaseStore });
    jest.mocked(babyService.listBabies).mockRestore();
    expect(await babyService.listBabies(session)).toHaveLength(1);
  });

  it('names each missing field', async () => {
    await renderApp('/', { babies: [] });

    await tapButton('Save');

    expect(screen.getByText('Enter your baby’s name.')).toBeVisible();
    expect(screen.getByText('Choose a birth date.')).toBeVisible();
  });

  it('rejects a future birth date and keeps the typed name', async () => {
    await renderApp('/', { babies: [] });

    await submitBaby('Noé', new Date(2027, 0, 10));

    expect(screen.getByText('Birth date can’t be in the future.')).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Noé');
  });

  it('hides the optional fields', async () => {
    await renderApp('/', { babies: [] });
    await screen.findByText('Meet your baby');

    expect(screen.queryByText('Due date')).toBeNull();
  });

  it('shows the optional fields on request', async () => {
    await renderApp('/', { babies: [] });

    await tapButton('Born early, eczema or a diet?');

    expect(screen.getByText('Due date')).toBeVisible();
  });
});

describe('adding a baby', () => {
  it('makes the new baby the active one', async () => {
    await renderApp('/');
    await tapButton('Switch baby, now Léa');
    await tapButton('Add a baby');

    await submitBaby('Noé', new Date(2026, 5, 25));

    expect(await screen.findByRole('button', { name: 'Switch baby, now Noé' })).toBeVisible();
  });

  it('asks before discarding a typed name', async () => {
    await renderApp('/');
    await tapButton('Switch baby, now Léa');
    await tapButton('Add a baby');
    await fillField('Name', 'Noé');

    await tapButton('Back');
    await tapButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Noé');
  });
});

describe('editing a baby', () => {
  it('saves a child who is past 36 months', async () => {
    await renderApp(EDIT_PATH, { baby: { birthDate: '2023-12-01' } });

    await fillField('Name', 'Léa Rose');
    await tapButton('Save');

    expect(await screen.findByRole('button', { name: 'Switch baby, now Léa Rose' })).toBeVisible();
  });

  it('asks before removing a known allergy', async () => {
    await renderApp(EDIT_PATH, { baby: { knownAllergenIds: ['milk'] } });

    await tapByRole('checkbox', 'Milk');
    await tapButton('Save');

    expect(screen.getByText('Remove a known allergy?')).toBeVisible();
  });

  it('locks a known allergy for a member', async () => {
    await renderApp(EDIT_PATH, { baby: { knownAllergenIds: ['milk'] }, user: { role: 'member' } });

    expect(await screen.findByRole('checkbox', { name: 'Milk' })).toBeDisabled();
  });

  it('returns to Baby Setup after deleting the only baby', async () => {
    await renderApp(EDIT_PATH);

    await tapButton('Delete Léa');
    await tapButton('Delete for good');

    expect(await screen.findByText('Meet your baby')).toBeVisible();
  });
});
