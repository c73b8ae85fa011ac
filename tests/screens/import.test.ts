import { fireEvent, screen } from '@testing-library/react-native';
import { tapButton } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';
import { SESAME_TERM } from '@tests/support/testTerms';

async function chooseFile(bytes: Uint8Array) {
  await renderApp('/import', {
    terms: [SESAME_TERM],
    services: { filePicker: { chooseFile: async () => ({ bytes }) } },
  });
  await tapButton('Choose a file');
}

it('asks its questions, then imports with the chosen severity and match', async () => {
  await chooseFile(
    Buffer.from('Child,Date,Food,Reaction\nMila,10/11/2026,bannana,rash\nNoé,10/11/2026,egg,'),
  );

  await tapButton('Mila');
  await tapButton(/^Nov 10, 2026/);
  await tapButton(/^Bannana/);
  await tapButton(/^Banana/);
  expect(await screen.findByText('Matched to Banana')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Moderate' })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: 'Mild' }));
  await tapButton('Import 1 meal');

  expect(await screen.findByText('1 log added')).toBeOnTheScreen();
  expect(screen.queryByText(/Paused after a reaction/)).toBeNull();
});

it('says why a file is refused', async () => {
  await chooseFile(Buffer.from('Date,Food\n2026-11-05,Purée', 'latin1'));

  expect(await screen.findByText(/^This file isn’t UTF-8 text/)).toBeOnTheScreen();
});
