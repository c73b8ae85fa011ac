import { screen, waitFor } from '@testing-library/react-native';
import { buildFoodLog } from '@tests/support/factories';
import { tapButton } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';

it.each([
  ['Share the report', 'sharePdf', 'spoonlet-doctor-report-2027-01-09.pdf'],
  ['Share the sheet', 'sharePdf', 'spoonlet-daycare-sheet-2027-01-09.pdf'],
  ['Export the logs', 'shareCsv', 'spoonlet-food-logs-2027-01-09.csv'],
] as const)('opens the share sheet offline for "%s"', async (label, method, fileName) => {
  const { documentSharing } = await renderApp('/reports', { foodLogs: [buildFoodLog()] });

  await tapButton(label);

  await waitFor(() =>
    expect(documentSharing[method]).toHaveBeenCalledWith(
      fileName,
      expect.stringContaining('Banana'),
    ),
  );
});

it('reports a failure to share', async () => {
  const failToShare = () => Promise.reject(new Error('The disk is full'));
  await renderApp('/reports', {
    services: { documentSharing: { sharePdf: failToShare, shareCsv: failToShare } },
  });

  await tapButton('Share the report');

  expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
});
