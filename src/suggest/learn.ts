// Every tagged or titled note is a worked example: hide the answer, look only at earlier notes, and see what told.
import type { Work } from '../utils/work';
import type { KnownNote, Library } from './library/Library';
import { fit, type Example } from './logistic';
import { PRIORS, type Weights } from './priors';
import { subjectOf, withoutTitleLine, type Asked } from './subject';
import { evidenceFor } from './tags/evidence';
import { newTagCandidates } from './tags/newTags';
import { highest, sumOf } from './tally';
import { readProse } from './text/prose';
import { termsOf } from './text/terms';
import { chancesOf, draftsOf, materialOf } from './titles/drafts';
import { saysSomething } from './titles/style';
import { sizeOf, type Word } from './titles/words';

export type Lessons = {
  [Part in keyof Weights]: Example<keyof Weights[Part] & string>[];
};

const SAMPLE = 120;
const WORDS_PER_NOTE = 60;
// Notes are often organized in a batch, when those written just before have no tags either.
const LONGEST_BACKLOG = 0.25;
const GOLDEN_RATIO = 0.618;
const FIRMNESS = 25;

/** The latest tagged notes, and the latest titled ones where those are few. */
export function notesToLearnFrom({ placed }: Library): KnownNote[] {
  const notes = placed.filter(note => note !== null);
  const titled = notes.filter(
    ({ tags, title }) => !tags.length && saysSomething(title),
  );
  return titled.concat(notes.filter(({ tags }) => tags.length)).slice(-SAMPLE);
}

export function* lessonsFrom(
  library: Library,
  notes: readonly Asked[],
  weights: Weights,
): Work<Lessons> {
  const lessons: Lessons = { tags: [], newTags: [], words: [], titles: [] };
  for (const [turn, note] of notes.entries()) {
    const known = library.notes.get(note.id ?? '');
    if (!known) continue;
    const { title, tags, place } = known;
    // Some notes are asked about when they have a title or a tag already.
    const asked = {
      ...note,
      title: turn % 5 === 0 ? note.title : undefined,
      tags: turn % 7 === 0 && tags.length > 1 ? [tags[turn % tags.length]] : [],
    };
    const horizon = Math.ceil(
      place * (1 - LONGEST_BACKLOG * ((turn * GOLDEN_RATIO) % 1)),
    );
    const subject = subjectOf(
      library,
      asked,
      withoutTitleLine(readProse(note), title),
      horizon,
    );
    const material = materialOf(subject);
    const chances = chancesOf(material, weights.words);

    if (tags.length) {
      const evidence = evidenceFor(subject);
      const outcomeOf = (tag: string) => Number(tags.includes(tag));
      evidence.candidates.forEach((signals, tag) =>
        lessons.tags.push({ signals, outcome: outcomeOf(tag) }),
      );
      newTagCandidates(material, chances, evidence).forEach((signals, tag) =>
        lessons.newTags.push({ signals, outcome: outcomeOf(tag) }),
      );
    }
    if (saysSomething(title) && !asked.title) {
      const terms = new Set(termsOf(title, subject.prose.language));
      const keys = new Set(material.wordsIn(title).map(({ key }) => key));
      const inTitle = (word: Word) =>
        keys.has(word.key)
          ? 1
          : word.terms.filter(term => terms.has(term)).length /
            (word.terms.length || 1);
      for (const key of highest(chances, WORDS_PER_NOTE)) {
        lessons.words.push({
          signals: material.signals.get(key)!,
          outcome: inTitle(material.keywords.get(key)!.word),
        });
      }
      for (const { phrase, signals } of draftsOf(material, chances)) {
        const shared = sumOf(phrase.words, word => word.size * inTitle(word));
        lessons.titles.push({
          signals,
          outcome: Math.min(
            1,
            (2 * shared) /
              (sumOf(phrase.words, ({ size }) => size) + sizeOf(title)),
          ),
        });
      }
    }
    yield;
  }
  return lessons;
}

export function* fitted(
  start: Weights,
  lessons: Lessons,
  firmness: number,
): Work<Weights> {
  return {
    tags: yield* fit(start.tags, lessons.tags, firmness),
    newTags: yield* fit(start.newTags, lessons.newTags, firmness),
    words: yield* fit(start.words, lessons.words, firmness),
    titles: yield* fit(start.titles, lessons.titles, firmness),
  };
}

/** The weights that suit this writer. With few notes they stay close to the priors. */
export function* learn(
  library: Library,
  notes: readonly Asked[],
): Work<Weights> {
  return yield* fitted(
    PRIORS,
    yield* lessonsFrom(library, notes, PRIORS),
    FIRMNESS,
  );
}
