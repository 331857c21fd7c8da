// Fills in what libraries written for phones call and react-native-web lacks.
import { BackHandler, Dimensions, TextInput } from 'react-native';

const focus = TextInput.State as unknown as Record<string, unknown>;
focus.currentlyFocusedInput ??= focus.currentlyFocusedField;

// A browser has no hardware Back: its own button goes through the navigator, and Escape closes dialogs.
BackHandler.addEventListener = () => ({ remove() {} });

// It reports a text scale of 1 after every resize, whatever font size the user chose in the browser.
function reportTextScale() {
  const { fontSize } = getComputedStyle(document.documentElement);
  Dimensions.get('window').fontScale = parseFloat(fontSize) / 16;
}
reportTextScale();
Dimensions.addEventListener('change', reportTextScale);
