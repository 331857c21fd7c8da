import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(listener: () => void) {
  const events = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => events.forEach(event => event.remove());
}

export const useKeyboardShown = () =>
  useSyncExternalStore(subscribe, () => Keyboard.isVisible());
