import { act, screen } from '@testing-library/react-native';

const SETTLE_DURATION_MS = 1000;

type TestElement = typeof screen.root;

function listControls(): TestElement[] {
  return screen.UNSAFE_root.findAll(
    ({ type, props }: TestElement) => typeof type === 'string' && 'onResponderRelease' in props,
  );
}

function getFirstText(element: TestElement | string): string {
  if (typeof element === 'string') return element;
  if (element.props['aria-hidden']) return '';
  return element.children.map(getFirstText).find(Boolean) ?? '';
}

function waitUntilSettled(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

/**
 * Returns the label or first text of each button, row or chip that `interact` mounted or rendered
 * again. React keeps the props object of an element that it skips.
 */
export async function listRenderedControls(interact: () => unknown): Promise<string[]> {
  await waitUntilSettled();
  const earlierProps = new Set(listControls().map(({ props }) => props));
  await interact();
  await waitUntilSettled();
  return listControls()
    .filter(({ props }) => props.role !== undefined && !earlierProps.has(props))
    .map((control) => control.props.accessibilityLabel ?? getFirstText(control));
}
