import { EXTENSIONS } from '../notes/formats';
import { withTitle } from '../notes/header/edit';
import { noteFileName } from '../notes/names';
import { headerOf } from '../notes/parts';
import { addTag } from '../notes/tags';
import type { NoteText } from '../notes/types';
import { MOST_NEW, type SuggestedTag, type Suggestions } from './appraise';
import { TITLE_COUNT } from './titles/rank';
import { isUntitled } from './titles/style';

/** What Accept would do to a note. A null title keeps the one it has. */
export interface Choice {
  title: string | null;
  tags: string[];
}

/** The chance from which a tag is ticked. A batch may be accepted unread, so it asks for more. */
const LIKELY = { singly: 0.3, inBatch: 0.45 };

/** A tag with nothing for it but its frequency must be twice as likely. */
const isLikely = ({ chance, reason, source }: SuggestedTag, least: number) =>
  chance >= least * (reason.kind === 'used' && source === 'device' ? 2 : 1);

/** What is ticked to begin with. A title that the writer gave is never replaced unasked. */
export const firstChoice = (
  { tags, titles }: Suggestions,
  title: string,
  reviewed: keyof typeof LIKELY = 'singly',
): Choice => ({
  title: isUntitled(title) ? (titles.at(0)?.title ?? null) : null,
  tags: tags
    .filter(offer => isLikely(offer, LIKELY[reviewed]))
    .map(({ tag }) => tag),
});

export const changesNothing = ({ title, tags }: Choice) =>
  title === null && tags.length === 0;

export const withTags = ({ format, text }: NoteText, tags: readonly string[]) =>
  tags.reduce((tagged, tag) => addTag({ format, text: tagged }, tag), text);

/** What is on show once the user has started choosing: it stays where it is, and later finds join it. */
export function keptInPlace(
  shown: Suggestions,
  latest: Suggestions,
  choice: Choice,
): Suggestions {
  const tags = new Map(
    [...shown.tags, ...latest.tags].map(offer => [offer.tag, offer]),
  );
  const withNewness = (isNew: boolean) =>
    Array.from(tags.values()).filter(offer => offer.isNew === isNew);
  const at = shown.titles.findIndex(({ title }) => title === choice.title);
  const titles = latest.titles.filter(({ title }) => title !== choice.title);
  if (at >= 0) titles.splice(at, 0, shown.titles[at]);
  return {
    tags: [...withNewness(false), ...withNewness(true).slice(0, MOST_NEW)],
    titles: titles.slice(0, TITLE_COUNT),
  };
}

/** A note's title above its header, as they are and as they would be. Throws what Accept would throw. */
export function changeOf(note: NoteText & { title: string }, choice: Choice) {
  const { format } = note;
  const title = choice.title ?? note.title;
  let text = withTags(note, choice.tags);
  if (choice.title)
    text = withTitle(
      { format, text },
      title,
      noteFileName(title, EXTENSIONS[format]),
      note.title,
    );
  return {
    before: `${note.title}\n${headerOf(note) ?? ''}`.trimEnd(),
    after: `${title}\n${headerOf({ format, text }) ?? ''}`.trimEnd(),
  };
}
