import type { SuggestReply } from '../../contract/suggest';
import { addFiles } from '../../src/store/takeFiles';
import { appraiseNote, withModel } from '../../src/store/suggest';
import {
  onDevice,
  plausible,
  type Suggestions,
} from '../../src/suggest/appraise';
import { freshWorkspace } from '../support/store';

export const tagNames = ({ tags }: Suggestions) => tags.map(({ tag }) => tag);
export const titleNames = ({ titles }: Suggestions) =>
  titles.map(({ title }) => title);

/** A library with one more note in it, and what the sheet would show for that note. */
export async function asking(
  library: Record<string, string>,
  text: string,
  path = 'Untitled.md',
) {
  const ws = await freshWorkspace(library);
  const [id] = await addFiles(ws, [{ path, text }]);
  const appraisal = await appraiseNote(ws, id);
  return {
    ws,
    id,
    appraisal,
    found: plausible(onDevice(appraisal)),
    answered: (reply: Partial<SuggestReply>) =>
      withModel(ws, appraisal, async () => ({
        tags: [],
        titles: [],
        ...reply,
      })),
  };
}
