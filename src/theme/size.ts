import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

export type Size = 'phone' | 'tablet' | 'desktop';

function currentSize(): Size {
  const { width } = Dimensions.get('window');
  if (width < 700) return 'phone';
  return width < 1100 ? 'tablet' : 'desktop';
}

function watchWindow(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Which of the three layouts the window's width calls for. */
export const useSize = () => useSyncExternalStore(watchWindow, currentSize);
