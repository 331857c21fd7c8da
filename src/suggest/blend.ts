// The operator may have set up any model, so how much it is believed is measured from its answers.
import { AI_TEXT_LIMIT } from '../../contract/ai';
import {
  SUGGEST_LIMITS,
  type SuggestReply,
  type SuggestRequest,
} from '../../contract/suggest';
import { bodyOf } from '../notes/parts';
import { wholeCharacter } from '../notes/splice';
import { seededRandom } from '../utils/random';
import {
  chooseTags,
  offerTest,
  onDevice,
  rankedTags,
  WORTH_SHOWING,
  type Appraisal,
  type Suggestions,
} from './appraise';
import { logit, sigmoid } from './logistic';
import { foldTag, tagKey } from './tags/fold';
import { highest, sumOf } from '../utils/tally';
import { termsOf } from './text/terms';
import { promiseOf } from './titles/drafts';
import { modelTitles } from './titles/fromModel';
import { distinctTitles } from './titles/rank';

/** How well a model's picks have agreed with the device, and how well the writer's own tags would be expected to. */
interface Agreement {
  earned: number;
  possible: number;
}

/** It takes no understanding to pick a tag that the text names or that most notes have, so the others are also counted apart. */
export type TrackRecord = Record<'all' | 'subtle', Agreement>;

export const UNTRIED: TrackRecord = {
  all: { earned: 0, possible: 0 },
  subtle: { earned: 0, possible: 0 },
};

/** How much agreement is assumed to have been possible before the first answer: about four notes' worth. */
const DOUBT = { all: 2, subtle: 0.1 };
const MEMORY = 0.98;
const COMMONEST = 3;
const BY_LUCK = 0.2;
const TRUSTED = 0.4;
/** In log-odds: what the word of a fully trusted model adds to a tag, and what its silence takes away. */
const FOR = 5;
const AGAINST = 1;
const UNFORESEEN = 0.004;

/** From 0, no better than chance, to 1, as good as the writer. With few answers it stays near `assumed`. */
const trustIn = (record: TrackRecord, assumed: number) =>
  Math.min(
    1,
    ...(['all', 'subtle'] as const).map(
      part =>
        (record[part].earned + assumed * DOUBT[part]) /
        (record[part].possible + DOUBT[part]),
    ),
  );

/** The best candidates, then the most used tags. */
function offeredTags({ tagChances, evidence, subject }: Appraisal): string[] {
  const { tags: most, name: longest } = SUGGEST_LIMITS;
  const ranked = new Set([
    ...highest(tagChances, Infinity),
    ...highest(evidence.used, most),
  ]);
  const mayOffer = offerTest(subject.asked);
  return Array.from(ranked)
    .filter(
      tag => evidence.used.has(tag) && tag.length <= longest && mayOffer(tag),
    )
    .slice(0, most);
}

/** The tags are shuffled, so that the model's choice is its own. */
export function requestFor(appraisal: Appraisal): SuggestRequest {
  const body = bodyOf(appraisal.subject.asked);
  const random = seededRandom(body.length);
  return {
    text: body.slice(0, wholeCharacter(body, AI_TEXT_LIMIT)),
    tags: highest(
      offeredTags(appraisal).map(tag => [tag, random()]),
      Infinity,
    ),
    titles: appraisal.material.neighbours
      .slice(0, SUGGEST_LIMITS.titles)
      .map(({ note }) => note.title.slice(0, SUGGEST_LIMITS.name)),
  };
}

function recordAfter(
  record: TrackRecord,
  appraisal: Appraisal,
  picked: readonly string[],
): TrackRecord {
  const chanceFor = (tag: string) => appraisal.tagChances.get(tag) ?? 0;
  function after(
    { earned, possible }: Agreement,
    tags: readonly string[],
  ): Agreement {
    const usual = sumOf(tags, chanceFor) / tags.length;
    return {
      earned:
        earned * MEMORY +
        sumOf(
          tags,
          tag => Number(picked.includes(tag)) * (chanceFor(tag) - usual),
        ),
      possible:
        possible * MEMORY +
        sumOf(tags, tag => chanceFor(tag) * (chanceFor(tag) - usual)),
    };
  }
  const offered = offeredTags(appraisal);
  const { inText, used } = appraisal.evidence;
  const commonest = highest(used, COMMONEST);
  return {
    all: after(record.all, offered),
    subtle: after(
      record.subtle,
      offered.filter(tag => !inText.has(tag) && !commonest.includes(tag)),
    ),
  };
}

function pickedTags(
  { evidence, subject, tagChances }: Appraisal,
  written: readonly string[],
): string[] {
  const spellings = new Map(
    Array.from(tagChances.keys(), tag => [tagKey(tag), tag]),
  );
  const picked = written
    .flatMap(name => foldTag(name, evidence.names) ?? [])
    .map(tag => {
      if (evidence.used.has(tag)) return tag;
      if (!spellings.has(tagKey(tag))) spellings.set(tagKey(tag), tag);
      return spellings.get(tagKey(tag))!;
    });
  return Array.from(new Set(picked)).filter(offerTest(subject.asked));
}

function blendTags(
  appraisal: Appraisal,
  picked: readonly string[],
  sway: number,
  trusted: boolean,
): Suggestions['tags'] {
  const found = onDevice(appraisal).tags.map(({ tag }) => tag);
  const chances = new Map<string, number>();
  for (const tag of new Set([...appraisal.tagChances.keys(), ...picked])) {
    const rank = picked.indexOf(tag);
    const chance = Math.max(
      appraisal.tagChances.get(tag) ?? 0,
      rank >= 0 && trusted ? UNFORESEEN : 0,
    );
    if (chance === 0) continue;
    const word = rank < 0 ? -AGAINST : FOR * 0.9 ** rank;
    chances.set(tag, sigmoid(logit(chance) + word * sway));
  }
  if (trusted) {
    const raise = (tag: string, floor: number) =>
      chances.set(tag, Math.max(chances.get(tag)!, floor));
    for (const tag of picked) raise(tag, WORTH_SHOWING);
    // What the device could not foresee is what a good model is for, so its first such tag comes no lower than third.
    const unforeseen = picked.find(tag => !found.slice(0, 3).includes(tag));
    const third = rankedTags(appraisal, chances).at(2);
    if (unforeseen && third && !picked.includes(third))
      raise(unforeseen, chances.get(third)! * 1.001);
  }
  return chooseTags(appraisal, chances, tag => {
    if (!picked.includes(tag)) return 'device';
    return found.includes(tag) ? 'both' : 'model';
  });
}

function blendTitles(
  appraisal: Appraisal,
  written: readonly string[],
  trusted: boolean,
): Suggestions['titles'] {
  const { material, wordChances, titles: drafted } = appraisal;
  const proposed = modelTitles(material, written);
  const promise = (title: string) =>
    promiseOf(material.wordsIn(title), wordChances, material.style);
  const [best, ...rest] = highest(
    proposed.map(title => [title, promise(title)]),
    Infinity,
  );
  const order =
    trusted || !best
      ? [...proposed.slice(0, 2), ...drafted, ...proposed]
      : [...drafted.slice(0, 1), best, ...drafted, ...rest];
  return distinctTitles(material, order).map(title => {
    if (!proposed.includes(title)) return { title, source: 'device' };
    return { title, source: drafted.includes(title) ? 'both' : 'model' };
  });
}

const bearsOnNote = ({ subject, tagChances }: Appraisal, tag: string) =>
  (tagChances.get(tag) ?? 0) >= WORTH_SHOWING ||
  termsOf(tag, subject.prose.language).some(term => subject.counts.has(term));

export function blend(
  appraisal: Appraisal,
  reply: SuggestReply,
  record: TrackRecord,
): Suggestions & { record: TrackRecord } {
  const picked = pickedTags(appraisal, reply.tags);
  const sway =
    (Math.max(0, trustIn(record, 0) - BY_LUCK) / (1 - BY_LUCK)) ** 1.5;
  // An untried model has the benefit of the doubt, unless most of this answer has nothing to do with the note.
  const stray = picked.filter(tag => !bearsOnNote(appraisal, tag)).length;
  const trusted =
    trustIn(record, stray > Math.max(1, picked.length / 2) ? 0 : 0.8) >=
    TRUSTED;
  return {
    tags: blendTags(appraisal, picked, sway, trusted),
    titles: blendTitles(appraisal, reply.titles, trusted),
    record: recordAfter(record, appraisal, picked),
  };
}
