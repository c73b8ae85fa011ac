import { render, screen } from '@testing-library/react-native';
import { OverlayTitle } from '@/components/ui/overlays/OverlayTitle';
import { PlatformServicesContext } from '@/contexts/PlatformServicesContext';
import { createTestServices } from '@tests/support/testPlatform';

function renderTitle() {
  const services = createTestServices();
  jest.useFakeTimers();
  render(
    <PlatformServicesContext value={services}>
      <OverlayTitle>Discard your changes?</OverlayTitle>
    </PlatformServicesContext>,
  );
  return jest.mocked(services.screenReader.sendAccessibilityEvent);
}

describe('OverlayTitle', () => {
  it('takes the screen reader’s focus', () => {
    const sendEvent = renderTitle();

    jest.runOnlyPendingTimers();

    expect(sendEvent.mock.calls).toMatchObject([
      [{ props: { children: 'Discard your changes?' } }, 'focus'],
    ]);
  });

  it('leaves the focus alone after its overlay has closed', () => {
    const sendEvent = renderTitle();

    screen.unmount();
    jest.runOnlyPendingTimers();

    expect(sendEvent).not.toHaveBeenCalled();
  });
});
