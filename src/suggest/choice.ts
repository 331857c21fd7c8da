import { addTag } from '../notes/tags';
import type { NoteText } from '../notes/types';
import type { Suggestions } from './appraise';
import { isUntitled } from './titles/style';

/** What Accept would do to a note. A null title keeps the one it has. */
export interface Choice {
  title: string | null;
  tags: string[];
}

const LIKELY = 0.35;
const LIKELY_FOR_FIRST = 0.15;

/** What is ticked to begin with. A title that the writer gave is never replaced unasked. */
export const firstChoice = (
  { tags, titles }: Suggestions,
  title: string,
): Choice => ({
  title: isUntitled(title) ? (titles.at(0)?.title ?? null) : null,
  tags: tags
    .filter(
      ({ chance, isNew }, rank) =>
        chance >= (rank || isNew ? LIKELY : LIKELY_FOR_FIRST),
    )
    .map(({ tag }) => tag),
});

export const changesNothing = ({ title, tags }: Choice) =>
  title === null && tags.length === 0;

export const withTags = ({ format, text }: NoteText, tags: readonly string[]) =>
  tags.reduce((tagged, tag) => addTag({ format, text: tagged }, tag), text);
