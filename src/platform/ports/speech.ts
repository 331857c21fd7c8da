/** `quiet` is the ordinary end, after a pause or on `stop`. */
export type ListeningEnd =
  'quiet' | 'denied' | 'language' | 'network' | 'interrupted';

export interface Listening {
  /** The last guess may still come before it has ended. */
  stop(): void;
  ended: Promise<ListeningEnd>;
}

export interface Speech {
  worksOnDevice(language: string): Promise<boolean>;
  listen(options: {
    language: string;
    /** The sound must not leave the device. */
    onDevice: boolean;
    /** All the words of an utterance so far. Each listening counts its utterances from 0. */
    onGuess: (utterance: number, text: string) => void;
  }): Listening;
}
