// A closing page cannot wait for its database, whose worker may be in the middle of a save. Only a browser's local
// storage, which AsyncStorage is there, can be written at once, so typing that is still unsaved goes into that.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { UnsavedText } from '../editing/heldNote';
import { editNotes } from '../store/edits';
import type { Store } from '../store/types';
import { inWorkspace } from '../store/workspaces';

const KEY = 'quipu.unsaved';

/** A note too large for local storage still has its draft. */
export const keepLastWords = (texts: readonly UnsavedText[]) =>
  void AsyncStorage.setItem(KEY, JSON.stringify(texts)).catch(dropLastWords);

const dropLastWords = () => AsyncStorage.removeItem(KEY);

export async function recoverLastWords(store: Store) {
  const json = await AsyncStorage.getItem(KEY);
  if (json === null) return;
  for (const { workspace, noteId, format, text } of JSON.parse(
    json,
  ) as UnsavedText[]) {
    await editNotes(
      inWorkspace(store, workspace),
      [noteId],
      note => (note.format === format ? text : note.text),
      { snapshot: true },
    );
  }
  await dropLastWords();
}
