import { Appearance, StatusBar } from 'react-native';
import type { PaintFrame } from '../ports/shell';

export const paintFrame: PaintFrame = ({ dark }, followsSystem) => {
  // The keyboard, the date picker and the share sheet take their colours from this.
  const chosen = dark ? 'dark' : 'light';
  Appearance.setColorScheme(followsSystem ? 'unspecified' : chosen);
  StatusBar.setBarStyle(dark ? 'light-content' : 'dark-content');
};
