import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

export type Size = 'phone' | 'tablet' | 'desktop';

const currentStretch = () =>
  Math.max(1, 0.75 * Dimensions.get('window').fontScale);

function currentSize(): Size {
  const width = Dimensions.get('window').width / currentStretch();
  if (width < 700) return 'phone';
  return width < 1100 ? 'tablet' : 'desktop';
}

function watchWindow(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Which of the three layouts the window's width calls for. Very large text needs a wider window for each. */
export const useSize = () => useSyncExternalStore(watchWindow, currentSize);

/** How many times wider than usual a pane must be to hold the user's text size. */
export const useStretch = () =>
  useSyncExternalStore(watchWindow, currentStretch);

function isCramped() {
  const { width, fontScale } = Dimensions.get('window');
  return width / fontScale < 260;
}

/** The text is so large that a line holds only a few words, so what would stand side by side is stacked. */
export const useCramped = () => useSyncExternalStore(watchWindow, isCramped);

const isLow = () => Dimensions.get('window').height < 600;

/** A small phone, or any phone on its side. */
export const useLow = () => useSyncExternalStore(watchWindow, isLow);
