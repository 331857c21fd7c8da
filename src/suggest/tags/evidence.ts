import type { KnownNote, Neighbour } from '../library/Library';
import { countAt, rarity } from '../library/postings';
import { logit, type Signals } from '../logistic';
import type { TagSignal } from '../priors';
import type { Subject } from '../subject';
import { highest, sumOf } from '../../utils/tally';
import { termsOf, type Term } from '../text/terms';
import { leafOf, tagsByName } from './fold';
import { mentionFinder, type Mention } from './mentions';
import {
  centreVotes,
  companyVotes,
  likenessOfTags,
  ridgeVotes,
  sampleOf,
  sharesAmong,
  taggedAround,
  usesOfTags,
  type Votes,
} from './votes';

/** What is known for and against each tag that might suit a note. */
export interface Evidence {
  candidates: Map<string, Signals<TagSignal>>;
  neighbours: Neighbour[];
  inText: Map<string, Mention>;
  inTitle: Map<string, Mention>;
  linksTo: KnownNote[];
  linkedFrom: KnownNote[];
  /** The number of other notes with each tag. */
  used: Votes;
  names: Map<string, string[]>;
}

const NEIGHBOURS = 80;
const NEAREST = 8;
/** A cosine that says little, even where it is the best. */
const FAINT = 0.13;
const RECENT = 150;
const IN_FOLDER = 200;
const FOLDER_DOUBT = 2;
const MOST_NAMED = 40;
const FROM_EACH_VOTE = 15;
const NAMING_SAMPLE = 20;

export function evidenceFor(subject: Subject): Evidence {
  const { library, asked, self, prose, counts, vector } = subject;
  const { postings } = library;
  const own = asked.tags ?? [];
  const nameTerms = (tag: string) => termsOf(leafOf(tag), prose.language);
  const taggedAmong = (ids: readonly string[] = []) =>
    ids
      .flatMap(id => library.notes.get(id) ?? [])
      .filter(note => note !== self && note.tags.length);

  const names = tagsByName(library);
  const mentionsIn = mentionFinder(names);
  const inText = mentionsIn(prose.text);
  const inTitle = mentionsIn(asked.title ?? '');
  const inCode = mentionsIn(prose.codeLanguages);
  const named = highest(
    Array.from(inText, ([tag, { count }]) => [tag, count]),
    MOST_NAMED,
  );

  const neighbours = library.nearest(
    subject.likenesses,
    NEIGHBOURS,
    note => note.tags.length > 0,
  );
  const near = neighbours.map(({ note }) => note);
  const around = taggedAround(subject, RECENT);
  const now = 1 + (around.at(0)?.place ?? 0);
  const distanceInTime = ({ place }: KnownNote) =>
    Math.abs(now - place) / Math.max(now, place);
  const linksTo = taggedAmong(asked.linksTo);
  const linkedFrom = taggedAmong(asked.linkedFrom);
  const inFolder = Array.from(library.filed.get(asked.folderId ?? '') ?? [])
    .filter(subject.sees)
    .slice(-IN_FOLDER);
  const used = usesOfTags(subject);
  const taggedCount =
    library.taggedCount -
    subject.unseen.filter(({ tags }) => tags.length).length;
  const likeness = likenessOfTags(subject);
  const usualLikeness =
    subject.likenesses.reduce((sum, one) => sum + one, FAINT) /
    (library.notes.size - subject.unseen.length + 1);
  const votes = {
    nearest: sharesAmong(
      near.slice(0, NEAREST),
      FAINT,
      rank => neighbours[rank].likeness,
    ),
    closestLately: sharesAmong(
      near,
      FAINT ** 3 / 4,
      rank =>
        neighbours[rank].likeness ** 3 *
        Math.exp(-4 * distanceInTime(near[rank])),
    ),
    ridge: ridgeVotes(subject, neighbours),
    centre: centreVotes(likeness, used),
    latest: sharesAmong(around, 1, rank => 0.85 ** rank),
    lately: sharesAmong(around, 1, rank => 0.98 ** rank),
    linked: sharesAmong([...linksTo, ...linkedFrom], 1),
    folder: sharesAmong(inFolder, FOLDER_DOUBT),
    withOwn: companyVotes(subject, own),
  };
  const bestCentre =
    FAINT + (votes.centre.get(highest(votes.centre, 1)[0]) ?? 0);

  // Unlike the vector, this takes each repeat of a word at full weight.
  const stressOn = (term: Term) =>
    (counts.get(term) ?? 0) * rarity(postings, term);
  const allStress = Math.sqrt(
    sumOf(Array.from(counts.keys()), term => stressOn(term) ** 2),
  );

  function signalsOf(tag: string): Signals<TagSignal> {
    const vote = (kind: keyof typeof votes) => votes[kind].get(tag) ?? 0;
    const uses = used.get(tag)!;
    const share = uses / (taggedCount + 2);
    const mention = inText.get(tag);
    const terms = nameTerms(tag);
    const sample = mention ? [] : sampleOf(subject, tag, NAMING_SAMPLE);
    const naming = sample.filter(
      ({ place }) =>
        terms.length && terms.every(term => countAt(postings, place, term)),
    );
    const meanOverName = (amount: (term: Term) => number) =>
      sumOf(terms, amount) / (terms.length || 1);
    return {
      always: 1,
      common: logit(share),
      nearest: vote('nearest'),
      closestLately: Math.sqrt(vote('closestLately')),
      ridge: Math.sign(vote('ridge')) * Math.sqrt(Math.abs(vote('ridge'))),
      ridgeIfRare: vote('ridge') / Math.sqrt(share + 0.02) / 3,
      centre: vote('centre') / bestCentre,
      centreCosine: vote('centre') * 3,
      unusuallyAlike: Math.log(
        ((likeness.get(tag) ?? 0) / usualLikeness + 2) / (uses + 2),
      ),
      latest: Math.sqrt(vote('latest')),
      lately: logit(vote('lately') * 0.99 + 0.003),
      linked: linksTo.length + linkedFrom.length && vote('linked') - share,
      folder: Math.log(
        vote('folder') / share +
          FOLDER_DOUBT / (inFolder.length + FOLDER_DOUBT),
      ),
      withOwn: own.length && vote('withOwn') - share,
      alreadyTagged: Number(own.length > 0),
      nameCover: meanOverName(term => Number(vector.has(term))),
      nameWeight: Math.sqrt(meanOverName(stressOn) / (allStress || 1)),
      nameRarity: mention
        ? meanOverName(term => rarity(postings, term)) /
          Math.log(postings.noteCount + 2)
        : 0,
      namedOften: Math.log(1 + (mention?.count ?? 0)),
      namedEarly: mention ? 1 / (1 + mention.at / 150) : 0,
      namedAmongMany: mention ? Math.log(inText.size) : 0,
      namedCentre: mention ? vote('centre') / bestCentre : 0,
      namedCommon: mention ? logit(share) : 0,
      namedLong: Number(!!mention && tag.includes('-')),
      namedInTitle: Number(inTitle.has(tag)),
      namesCode: Number(inCode.has(tag)),
      usuallyNamed: naming.length / (sample.length + 1),
    };
  }

  const candidates = new Map<string, Signals<TagSignal>>();
  const voted = Object.values(votes).flatMap(vote =>
    highest(vote, FROM_EACH_VOTE),
  );
  for (const tag of new Set([
    ...named,
    ...inTitle.keys(),
    ...inCode.keys(),
    ...voted,
  ])) {
    if (used.has(tag) && !own.includes(tag))
      candidates.set(tag, signalsOf(tag));
  }
  return {
    candidates,
    neighbours,
    inText,
    inTitle,
    linksTo,
    linkedFrom,
    used,
    names,
  };
}
