import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import type { SupportMessage } from '../../../contract/support';

const KEY = 'quipu.supportDraft';

export const BLANK: SupportMessage = { subject: '', message: '' };

/** The message being written, which outlasts the screen and the app. Null until it has been read. */
export function useSupportDraft() {
  const [draft, setDraft] = useState<SupportMessage | null>(null);
  useEffect(() => {
    void AsyncStorage.getItem(KEY)
      .then(stored => (stored ? (JSON.parse(stored) as SupportMessage) : BLANK))
      .catch(() => BLANK)
      .then(stored => setDraft(current => current ?? stored));
  }, []);

  function change(next: SupportMessage) {
    setDraft(next);
    // A full disk must not stop someone from writing to say so.
    AsyncStorage.setItem(KEY, JSON.stringify(next)).catch(() => {});
  }
  return [draft, change] as const;
}
