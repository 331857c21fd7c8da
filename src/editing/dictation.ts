import type { Listening, ListeningEnd, Speech } from '../platform/ports/speech';
import { pause } from '../utils/pause';

/** Dictation ends by itself after this long with no word. */
const PATIENCE_MS = 60_000;

/** After Stop, how long the last guess is waited for. */
const LAST_WORD_MS = 2000;

/** Keeps a recogniser that ends at once from being started in a tight loop. */
const BREATH_MS = 50;

let utterances = 0;

interface Options {
  language: string;
  onDevice: boolean;
  /** No two utterances ever share a number. */
  write: (utterance: number, text: string) => void;
}

/** Listens across pauses, at each of which a recogniser may end, until it is stopped or something goes wrong. */
export function keepListening(
  speech: Speech,
  { write, ...options }: Options,
): Listening {
  let current: Listening;
  let stopped = false;
  let lastWord = Date.now();
  let giveUp: (end: ListeningEnd) => void;

  async function run() {
    for (;;) {
      const first = utterances;
      current = speech.listen({
        ...options,
        onGuess(index, text) {
          // A recogniser that takes back all its words would erase what was said.
          if (!text.trim()) return;
          lastWord = Date.now();
          utterances = Math.max(utterances, first + index + 1);
          write(first + index, text);
        },
      });
      const end = await current.ended;
      if (utterances === first) await pause(BREATH_MS);
      if (stopped) return 'quiet';
      if (end !== 'quiet' || Date.now() - lastWord > PATIENCE_MS) return end;
    }
  }

  return {
    ended: new Promise((resolve, reject) => {
      giveUp = resolve;
      run().then(resolve, reject);
    }),
    stop() {
      stopped = true;
      current.stop();
      setTimeout(() => giveUp('quiet'), LAST_WORD_MS);
    },
  };
}
