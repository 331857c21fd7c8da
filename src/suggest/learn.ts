// Every tagged or titled note is a worked example: hide the answer, look only at earlier notes, and see what told.
import type { Work } from '../utils/work';
import type { KnownNote, Library } from './library/Library';
import { exampleFor, fit, type Example } from './logistic';
import {
  PRIORS,
  SPARSE_TAG_PRIORS,
  type TagSignal,
  type Weights,
} from './priors';
import { subjectOf, withoutTitleLine, type Asked } from './subject';
import { evidenceFor } from './tags/evidence';
import { newTagCandidates } from './tags/newTags';
import { highest, sumOf } from '../utils/tally';
import { readProse } from './text/prose';
import { termsOf } from './text/terms';
import {
  chancesOf,
  draftsOf,
  materialOf,
  type Chances,
  type Material,
} from './titles/drafts';
import { saysSomething } from './titles/style';
import { sizeOf, type Word } from './titles/words';

export type Lessons = Record<keyof Weights, Example[]>;

const SAMPLE = 250;
const TITLE_SAMPLE = 100;
const WORDS_PER_NOTE = 60;
// Up to this share of the notes before an example is hidden too. Otherwise a run of notes on one subject teaches that
// the next note always has the last one's tags.
const LONGEST_BACKLOG = 0.4;
/** And at most so many, since each hidden note takes time. */
const MOST_HIDDEN = 400;
const GOLDEN_RATIO = 0.618;
/** For a full sample. A few notes repeat each other's accidents, so they are held closer to the priors. */
const FIRMNESS = 20;

/** The latest tagged notes, and the latest titled ones where those are few. */
export function notesToLearnFrom({ placed }: Library): KnownNote[] {
  const notes = placed.filter(note => note !== null);
  const titled = notes.filter(
    ({ tags, title }) => !tags.length && saysSomething(title),
  );
  return titled.concat(notes.filter(({ tags }) => tags.length)).slice(-SAMPLE);
}

function addTitleLessons(
  { words, titles }: Lessons,
  material: Material,
  chances: Chances,
  title: string,
): void {
  const terms = new Set(termsOf(title, material.subject.prose.language));
  const keys = new Set(material.wordsIn(title).map(({ key }) => key));
  const inTitle = (word: Word) =>
    keys.has(word.key)
      ? 1
      : word.terms.filter(term => terms.has(term)).length /
        (word.terms.length || 1);
  for (const key of highest(chances, WORDS_PER_NOTE)) {
    words.push(
      exampleFor(
        PRIORS.words,
        material.signals.get(key)!,
        inTitle(material.keywords.get(key)!.word),
      ),
    );
  }
  for (const { phrase, signals } of draftsOf(material, chances)) {
    const shared = sumOf(phrase.words, word => word.size * inTitle(word));
    const sizes = sumOf(phrase.words, ({ size }) => size) + sizeOf(title);
    titles.push(
      exampleFor(PRIORS.titles, signals, Math.min(1, (2 * shared) / sizes)),
    );
  }
}

export function* lessonsFrom(
  library: Library,
  notes: readonly Asked[],
): Work<Lessons> {
  const lessons: Lessons = { tags: [], newTags: [], words: [], titles: [] };
  for (const [turn, note] of notes.entries()) {
    yield turn / notes.length;
    const known = library.notes.get(note.id ?? '');
    if (!known) continue;
    const { title, tags, place } = known;
    // Some notes are asked about when they have a title or a tag already.
    const asked = {
      ...note,
      title: turn % 5 === 0 ? note.title : undefined,
      tags: turn % 7 === 0 && tags.length > 1 ? [tags[turn % tags.length]] : [],
    };
    const hidden = Math.min(MOST_HIDDEN, place * LONGEST_BACKLOG);
    const horizon = Math.ceil(place - hidden * ((turn * GOLDEN_RATIO) % 1));
    const subject = subjectOf(
      library,
      asked,
      withoutTitleLine(readProse(note), title),
      horizon,
    );
    const evidence = tags.length ? evidenceFor(subject) : null;
    evidence?.candidates.forEach((signals, tag) =>
      lessons.tags.push(
        exampleFor(PRIORS.tags, signals, Number(tags.includes(tag))),
      ),
    );
    if (turn < notes.length - TITLE_SAMPLE) continue;

    const material = materialOf(subject);
    const chances = chancesOf(material, PRIORS.words);
    for (const [tag, signals] of evidence
      ? newTagCandidates(material, chances, evidence)
      : []) {
      lessons.newTags.push(
        exampleFor(PRIORS.newTags, signals, Number(tags.includes(tag))),
      );
    }
    if (saysSomething(title) && !asked.title)
      addTitleLessons(lessons, material, chances, title);
  }
  return lessons;
}

export function* fitted(
  start: Weights,
  lessons: Lessons,
  firmness: number,
): Work<Weights> {
  return {
    // A note's candidates, and more so its drafts, overlap, so they are fewer examples than they seem.
    tags: yield* fit(start.tags, lessons.tags, firmness * 2),
    newTags: yield* fit(start.newTags, lessons.newTags, firmness),
    words: yield* fit(start.words, lessons.words, firmness),
    titles: yield* fit(start.titles, lessons.titles, firmness * 3),
  };
}

/** About a hundred notes of 250 words. */
const AMPLE_ENTRIES = 12_000;

export function priorsFor({ notes }: Library): Weights {
  let entries = 0;
  for (const note of notes.values()) {
    if (note.tags.length) entries += note.entries.length;
    if (entries >= AMPLE_ENTRIES) return PRIORS;
  }
  const tags = { ...SPARSE_TAG_PRIORS };
  for (const name of Object.keys(tags) as TagSignal[]) {
    tags[name] += ((PRIORS.tags[name] - tags[name]) * entries) / AMPLE_ENTRIES;
  }
  return { ...PRIORS, tags };
}

/** The weights that suit this writer. With few notes they stay close to the priors. */
export function* learn(
  library: Library,
  notes: readonly Asked[],
): Work<Weights> {
  return yield* fitted(
    priorsFor(library),
    yield* lessonsFrom(library, notes),
    FIRMNESS * Math.sqrt(SAMPLE / (notes.length || 1)),
  );
}
