import Voice, {
  type SpeechErrorEvent,
  type SpeechResultsEvent,
} from '@react-native-voice/voice';
import { NativeModules, Platform } from 'react-native';
import type { ListeningEnd, Speech } from '../ports/speech';

/** Android ends an utterance at a pause. iOS runs on, and may then start its words afresh, so it is ended for it. */
const PAUSE_MS = 1500;

/** Added by patches/. It gives whether the next listening will stay on the device. */
const setOnDevice = (language: string, wanted: boolean) =>
  (
    NativeModules.Voice as {
      setOnDevice(language: string, wanted: boolean): Promise<boolean>;
    }
  ).setOnDevice(language, wanted);

/** By the number that starts the error's message: SpeechRecognizer's on Android, and above 200 the Speech framework's. */
const ends: Record<number, ListeningEnd | undefined> = {
  1: 'network',
  2: 'network',
  4: 'network',
  6: 'quiet',
  7: 'quiet',
  9: 'denied',
  12: 'language',
  13: 'language',
  203: 'quiet',
  1110: 'quiet',
  1700: 'denied',
};

const endOf = ({ error }: SpeechErrorEvent) =>
  ends[parseInt(error?.message ?? '', 10)] ?? 'interrupted';

export const nativeSpeech: Speech = {
  worksOnDevice: language => setOnDevice(language, true),

  listen({ language, onDevice, onGuess }) {
    const ios = Platform.OS === 'ios';
    let pause: ReturnType<typeof setTimeout> | undefined;
    let finish: (end: ListeningEnd) => void;
    const heard = new Promise<ListeningEnd>(resolve => (finish = resolve));
    const broke = () => finish('interrupted');
    function stop() {
      started.then(() => Voice.stop()).catch(broke);
      // iOS ignores a stop that comes before it has begun, or in a language that it lacks, and would keep the microphone on.
      if (ios) setTimeout(() => finish('quiet'), PAUSE_MS);
    }
    const guess = ({ value }: SpeechResultsEvent) =>
      onGuess(0, value?.[0] ?? '');

    // On Android the results come last, after the end of speech. On iOS every guess is a result, and the end comes last.
    Voice.onSpeechPartialResults = event => ios || guess(event);
    Voice.onSpeechResults = event => {
      guess(event);
      if (!ios) return finish('quiet');
      clearTimeout(pause);
      pause = setTimeout(stop, PAUSE_MS);
    };
    Voice.onSpeechEnd = () => ios && finish('quiet');
    Voice.onSpeechError = event => finish(endOf(event));

    const started = setOnDevice(language, onDevice)
      .then(async local => {
        if (local === onDevice) await Voice.start(language);
        else finish('language');
      })
      .catch(broke);

    const ended = heard.finally(() => {
      clearTimeout(pause);
      // Also drops the library's listeners, which it binds anew only after this.
      return Voice.destroy();
    });
    return { stop, ended };
  },
};
