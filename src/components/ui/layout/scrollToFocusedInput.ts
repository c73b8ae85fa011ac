import { TextInput, type HostInstance, type ScrollView } from 'react-native';

/** Leaves room for the error or the character counter under a field. */
const BOTTOM_MARGIN = 32;

/**
 * Scrolls the focused input back into `viewport` after the keyboard has shrunk it. An input that is
 * taller than `viewport` keeps its top edge visible.
 */
export function scrollToFocusedInput(
  viewport: HostInstance,
  scrollView: Pick<ScrollView, 'scrollTo'> | null,
): void {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport.contains(input)) return;

  const inputRect = input.getBoundingClientRect();
  const viewportRect = viewport.getBoundingClientRect();
  const hiddenHeight = inputRect.bottom + BOTTOM_MARGIN - viewportRect.bottom;
  const distance = Math.min(hiddenHeight, inputRect.top - viewportRect.top);
  if (distance > 0) scrollView?.scrollTo({ y: viewport.scrollTop + distance, animated: false });
}
