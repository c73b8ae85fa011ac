import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type ReactElement } from 'react';
import {
  DeviceEventEmitter,
  Platform,
  ScrollView,
  TextInput,
  type HostInstance,
} from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ToastHost } from '@/components/ui/overlays/ToastHost';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const EVENT_PREFIX = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';

function renderWithInsets(element: ReactElement) {
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);
}

function emitKeyboardEvent(change: 'Show' | 'Hide') {
  act(() => DeviceEventEmitter.emit(EVENT_PREFIX + change, { endCoordinates: { height: 300 } }));
}

/** Shrinks a scroll view at offset 50 to window rows 100 to 400. Returns its `scrollTo` mock. */
function shrinkViewport(inputRect: { top: number; bottom: number }, containsInput = true) {
  const input = { getBoundingClientRect: () => inputRect } as HostInstance;
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  const scrollRef = createRef<ScrollView>();
  renderWithInsets(<ScreenContent ref={scrollRef}>{null}</ScreenContent>);

  fireEvent(screen.root, 'layout', {
    currentTarget: {
      scrollTop: 50,
      contains: () => containsInput,
      getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
    },
  });
  return scrollRef.current?.scrollTo;
}

beforeEach(() => jest.clearAllMocks());

describe('ActionFooter', () => {
  it('has no bottom inset while the keyboard is shown', () => {
    renderWithInsets(<ActionFooter>{null}</ActionFooter>);

    emitKeyboardEvent('Show');

    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  });

  it('restores the bottom inset when the keyboard hides', () => {
    renderWithInsets(<ActionFooter>{null}</ActionFooter>);
    emitKeyboardEvent('Show');

    emitKeyboardEvent('Hide');

    expect(screen.root).toHaveStyle({ paddingBottom: 34 });
  });
});

describe('ToastHost', () => {
  it('moves toasts above the keyboard', () => {
    renderWithInsets(<ToastHost />);

    emitKeyboardEvent('Show');

    expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBe(418);
  });
});

describe('ScreenContent', () => {
  it('scrolls to a focused input that the keyboard covers', () => {
    const scrollTo = shrinkViewport({ top: 420, bottom: 468 });

    expect(scrollTo).toHaveBeenCalledWith({ y: 150, animated: false });
  });

  it('stops at the top edge of an input that is taller than the viewport', () => {
    const scrollTo = shrinkViewport({ top: 120, bottom: 620 });

    expect(scrollTo).toHaveBeenCalledWith({ y: 70, animated: false });
  });

  it('does not scroll when the focused input is visible', () => {
    expect(shrinkViewport({ top: 120, bottom: 168 })).not.toHaveBeenCalled();
  });

  it('does not scroll for the input of a sheet above it', () => {
    expect(shrinkViewport({ top: 420, bottom: 468 }, false)).not.toHaveBeenCalled();
  });
});
