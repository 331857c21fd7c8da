// Fills in what libraries written for phones call and react-native-web lacks.
import { BackHandler, Dimensions, TextInput } from 'react-native';

const focus = TextInput.State as unknown as Record<string, unknown>;
focus.currentlyFocusedInput ??= focus.currentlyFocusedField;

// A browser's own Back goes through the navigator. Escape does the rest of a phone's, where no dialog takes it.
BackHandler.addEventListener = (_name, onBack) => {
  const onKey = ({ key, type, timeStamp }: KeyboardEvent) => {
    if (key === 'Escape' && !document.querySelector('[aria-modal]'))
      onBack({ type, timeStamp });
  };
  window.addEventListener('keydown', onKey);
  return { remove: () => window.removeEventListener('keydown', onKey) };
};

// It reports a text scale of 1 after every resize, whatever font size the user chose in the browser.
function reportTextScale() {
  const { fontSize } = getComputedStyle(document.documentElement);
  Dimensions.get('window').fontScale = parseFloat(fontSize) / 16;
}
reportTextScale();
Dimensions.addEventListener('change', reportTextScale);
