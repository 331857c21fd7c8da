import type { ListeningEnd, Speech } from '../ports/speech';

interface Recognition {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  processLocally: boolean;
  onresult: (event: { results: SpeechRecognitionResultList }) => void;
  onerror: (event: { error: string }) => void;
  onend: () => void;
  start(): void;
  stop(): void;
}

interface Recognizer {
  new (): Recognition;
  available?(options: {
    langs: string[];
    processLocally: true;
  }): Promise<string>;
}

export function recognizer() {
  const offered = window as unknown as Record<string, Recognizer | undefined>;
  return offered.SpeechRecognition ?? offered.webkitSpeechRecognition;
}

const ends: Record<string, ListeningEnd | undefined> = {
  'no-speech': 'quiet',
  'not-allowed': 'denied',
  'service-not-allowed': 'denied',
  'language-not-supported': 'language',
  network: 'network',
};

export const webSpeech: Speech = {
  worksOnDevice: async language =>
    (await recognizer()?.available?.({
      langs: [language],
      processLocally: true,
    })) === 'available',

  listen({ language, onDevice, onGuess }) {
    const recognition = new (recognizer()!)();
    recognition.lang = language;
    recognition.processLocally = onDevice;
    recognition.interimResults = true;
    // Left to run on, Android's browsers repeat all earlier words in each result.
    recognition.continuous = !navigator.userAgent.includes('Android');

    // Unsettled results are pieces of one utterance, which a settled one then replaces.
    let settled = 0;
    recognition.onresult = ({ results }) => {
      for (; results[settled]?.isFinal; settled++) {
        onGuess(settled, results[settled][0].transcript);
      }
      const pieces = Array.from(results).slice(settled);
      onGuess(settled, pieces.map(piece => piece[0].transcript).join(''));
    };

    const ended = new Promise<ListeningEnd>(resolve => {
      let end: ListeningEnd = 'quiet';
      recognition.onerror = ({ error }) => (end = ends[error] ?? 'interrupted');
      recognition.onend = () => resolve(end);
      recognition.start();
    });
    return { ended, stop: () => recognition.stop() };
  },
};
