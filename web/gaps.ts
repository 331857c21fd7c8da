// Fills in what libraries written for phones call and react-native-web lacks.
import { BackHandler, TextInput } from 'react-native';

const focus = TextInput.State as unknown as Record<string, unknown>;
focus.currentlyFocusedInput ??= focus.currentlyFocusedField;

// A browser has no hardware Back: its own button goes through the navigator, and Escape closes dialogs.
BackHandler.addEventListener = () => ({ remove() {} });
