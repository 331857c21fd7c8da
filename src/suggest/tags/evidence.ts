import type { KnownNote, Neighbour } from '../library/Library';
import { countAt, rarity } from '../library/postings';
import { logit, type Signals } from '../logistic';
import type { TagSignal } from '../priors';
import type { Subject } from '../subject';
import { highest, sumOf } from '../../utils/tally';
import { isHeading } from '../text/prose';
import { termsOf } from '../text/terms';
import { leafOf, tagsByName } from './fold';
import { mentionFinder, whenNamed, type Mention } from './mentions';
import {
  centreVotes,
  companyVotes,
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
const MOST_NAMED = 40;
const FROM_EACH_VOTE = 15;
const NAMING_SAMPLE = 20;

export function evidenceFor(subject: Subject): Evidence {
  const { library, asked, self, prose, vector } = subject;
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
  const inHeadings = mentionsIn(
    prose.passages
      .filter(isHeading)
      .map(({ text }) => text)
      .join('\n'),
  );
  const mostNamed = Math.max(
    1,
    ...Array.from(inText.values(), ({ count }) => count),
  );
  const named: Votes = new Map(
    highest(
      Array.from(inText, ([tag, { count }]) => [tag, count]),
      MOST_NAMED,
    ).map(tag => {
      const { notes, tagged } = whenNamed(
        subject,
        tag,
        nameTerms(tag),
        inText.get(tag)!.count,
      );
      return [tag, (tagged + 0.3) / (notes + 1.5)];
    }),
  );

  const prominence = (tag: string) =>
    Math.sqrt(inText.get(tag)?.count ?? 0) * (named.get(tag) ?? 0);
  const mostProminent = Math.max(
    ...Array.from(named.keys(), prominence),
    Number.EPSILON,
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
  const votes = {
    closest: sharesAmong(
      near,
      FAINT ** 3,
      rank => neighbours[rank].likeness ** 3,
    ),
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
    centre: centreVotes(subject, used),
    latest: sharesAmong(around, 1, rank => 0.85 ** rank),
    lately: sharesAmong(around, 1, rank => 0.98 ** rank),
    linked: sharesAmong([...linksTo, ...linkedFrom], 1),
    folder: sharesAmong(inFolder, 2),
    withOwn: companyVotes(subject, own),
  };
  const bestCentre =
    FAINT + (votes.centre.get(highest(votes.centre, 1)[0]) ?? 0);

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
    const meanOverName = (amount: (term: number) => number) =>
      sumOf(terms, amount) / (terms.length || 1);
    return {
      always: 1,
      common: logit(share),
      usedOnce: 1 / uses,
      closest: Math.sqrt(vote('closest')),
      ridge: Math.sign(vote('ridge')) * Math.sqrt(Math.abs(vote('ridge'))),
      ridgeIfRare: vote('ridge') / Math.sqrt(share + 0.02) / 3,
      nameCover: meanOverName(term => Number(vector.has(term))),
      namedCentre: mention ? vote('centre') / bestCentre : 0,
      namedCommon: mention ? logit(share) : 0,
      namedLong: Number(!!mention && tag.includes('-')),
      closestLately: Math.sqrt(vote('closestLately')),
      nearest: vote('nearest'),
      centre: vote('centre') / bestCentre,
      centreCosine: vote('centre') * 3,
      latest: Math.sqrt(vote('latest')),
      lately: logit(vote('lately') * 0.99 + 0.003),
      linked: linksTo.length + linkedFrom.length && vote('linked') - share,
      folder: inFolder.length && vote('folder') - share,
      withOwn: own.length && vote('withOwn') - share,
      alreadyTagged: Number(own.length > 0),
      named: Number(!!mention),
      namedMost: (mention?.count ?? 0) / mostNamed,
      namedProminently: prominence(tag) / mostProminent,
      namedAmongMany: mention ? Math.log(inText.size) : 0,
      namedEarly: mention ? 1 / (1 + mention.at / 150) : 0,
      namedInHeading: Number(inHeadings.has(tag)),
      namedInTitle: Number(inTitle.has(tag)),
      taggedWhenNamed: logit(named.get(tag) ?? 0.5),
      usuallyNamed: naming.length / (sample.length + 1),
      nameRarity: mention
        ? meanOverName(term => rarity(postings, term)) /
          Math.log(postings.noteCount + 2)
        : 0,
    };
  }

  const candidates = new Map<string, Signals<TagSignal>>();
  const voted = Object.values(votes).flatMap(vote =>
    highest(vote, FROM_EACH_VOTE),
  );
  for (const tag of new Set([...named.keys(), ...inTitle.keys(), ...voted])) {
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
