import { nameKey } from '../../notes/names';
import { inBatches, type Work } from '../../utils/work';
import { tally } from '../../utils/tally';
import { TERM_COUNT, type Term } from '../text/terms';
import { countIn, termIn, titleEntries } from './entries';
import {
  buildPostings,
  lengthOf,
  productsWith,
  productWith,
  type Postings,
  type Vector,
} from './postings';

export interface NoteFacts {
  id: string;
  title: string;
  tags: readonly string[];
  folderId: string | null;
  /** Rises with the time at which the note was written. */
  order: number;
  entries: Uint32Array;
}

export interface KnownNote extends NoteFacts {
  /** In `Library.placed`. */
  place: number;
  /** Of its vector. */
  length: number;
}

export interface Neighbour {
  note: KnownNote;
  /** The cosine of the two notes' vectors. */
  likeness: number;
}

type Groups = Map<string, Set<KnownNote>>;

function regroup(
  groups: Groups,
  name: string,
  note: KnownNote,
  by: 1 | -1,
): void {
  const members = groups.get(name) ?? new Set();
  if (by > 0) groups.set(name, members.add(note));
  else if (members.delete(note) && members.size === 0) groups.delete(name);
}

const STALE_SHARE = 0.03;

/** A workspace as suggestions see it, in memory. A changed note counts at once, and is compared singly until `rebuild`. */
export class Library {
  readonly notes = new Map<string, KnownNote>();
  readonly tagged: Groups = new Map();
  /** The tagged notes of each folder. */
  readonly filed: Groups = new Map();
  taggedCount = 0;
  /** For each term, the number of notes that have it in both their text and their title. */
  readonly titleTerms = new Map<Term, number>();
  /** Oldest first, with a gap where a note was removed. */
  placed: (KnownNote | null)[] = [];
  postings: Postings = {
    starts: new Uint32Array(TERM_COUNT + 1),
    uses: new Uint32Array(0),
    noteCount: 0,
  };
  private readonly titles = new Map<string, number>();
  private readonly changed = new Set<number>();
  // Both repeat what the notes hold, since reading 100,000 scattered objects takes ten times as long.
  private lengths: number[] = [];
  private readonly tagPlaces = new Map<string, Uint32Array>();

  put(facts: NoteFacts): void {
    const place = this.notes.get(facts.id)?.place ?? this.placed.length;
    this.remove(facts.id);
    // Spelled out, since an object made by spreading is several times slower to read.
    const { id, title, tags, folderId, order, entries } = facts;
    const note = {
      id,
      title,
      tags,
      folderId,
      order,
      entries,
      place,
      length: 0,
    };
    this.notes.set(note.id, note);
    this.placed[place] = note;
    this.count(note, 1);
  }

  remove(id: string): void {
    const note = this.notes.get(id);
    if (!note) return;
    this.notes.delete(id);
    this.placed[note.place] = null;
    this.count(note, -1);
  }

  private count(note: KnownNote, by: 1 | -1): void {
    this.changed.add(note.place);
    for (const tag of note.tags) {
      regroup(this.tagged, tag, note, by);
      this.tagPlaces.delete(tag);
    }
    if (note.tags.length) {
      this.taggedCount += by;
      if (note.folderId) regroup(this.filed, note.folderId, note, by);
    }
    tally(this.titles, nameKey(note.title), by);
    for (const entry of titleEntries(note.entries)) {
      if (countIn(entry)) tally(this.titleTerms, termIn(entry), by);
    }
  }

  /** Of the notes that have a tag. */
  placesOf(tag: string): Uint32Array {
    const places =
      this.tagPlaces.get(tag) ??
      new Uint32Array(
        Array.from(this.tagged.get(tag) ?? [], ({ place }) => place),
      );
    this.tagPlaces.set(tag, places);
    return places;
  }

  hasTitle(title: string): boolean {
    return this.titles.has(nameKey(title));
  }

  /** Does nothing while few notes have changed. The library may be read meanwhile, but not changed. */
  *rebuild(): Work {
    if (this.changed.size <= this.notes.size * STALE_SHARE) return;
    const notes = this.placed
      .filter(note => note !== null)
      .sort((a, b) => a.order - b.order);
    const postings = yield* buildPostings(notes.map(note => note.entries));
    const lengths: number[] = [];
    yield* inBatches(
      notes.length,
      (from, to) => {
        for (const note of notes.slice(from, to))
          lengths.push(lengthOf(postings, note.entries));
      },
      32,
    );
    notes.forEach((note, place) => {
      note.place = place;
      note.length = lengths[place];
    });
    this.placed = notes;
    this.postings = postings;
    this.lengths = lengths;
    this.changed.clear();
    this.tagPlaces.clear();
  }

  /** A vector's cosine with each note, by place. */
  likenesses(vector: Vector): Float32Array {
    const { postings, placed, lengths } = this;
    const found = new Float32Array(placed.length);
    found.set(productsWith(postings, vector));
    for (let place = 0; place < lengths.length; place++)
      found[place] /= lengths[place];
    this.changed.forEach(place => {
      const note = placed[place];
      if (note) note.length ||= lengthOf(postings, note.entries);
      found[place] = note
        ? productWith(postings, vector, note.entries) / note.length
        : 0;
    });
    return found;
  }

  /** The most alike of the wanted notes, best first. */
  nearest(
    likenesses: Float32Array,
    most: number,
    wanted: (note: KnownNote) => boolean,
  ): Neighbour[] {
    const best: Neighbour[] = [];
    let least = 0;
    for (let place = 0; place < likenesses.length; place++) {
      const likeness = likenesses[place];
      const note = likeness > least && this.placed[place];
      if (!note || !wanted(note)) continue;
      let rank = best.length;
      while (rank > 0 && best[rank - 1].likeness < likeness) rank--;
      best.splice(rank, 0, { note, likeness });
      if (best.length > most) least = best.pop()!.likeness;
    }
    return best;
  }
}
