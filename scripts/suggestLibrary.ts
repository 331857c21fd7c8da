import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { connectModel } from '../server/services/model';
import { askForSuggestions } from '../server/services/suggest';
import { modelSettings } from '../server/settings/model';
import { readEnvironment } from '../server/settings/read';
import { nameKey, noteFileName, safeName } from '../src/notes/names';
import type { AskModel } from '../src/store/suggest';
import { addFiles } from '../src/store/takeFiles';
import { tally } from '../src/utils/tally';
import { scratchWorkspace } from './scratchWorkspace';

export const query = z.object({ body: z.string() });
export const labelled = query.extend({
  title: z.string().default(''),
  tags: z.array(z.string()).default([]),
});
export type Labelled = z.output<typeof labelled>;

/** A file with one JSON value a line. */
export const readLines = <Line>(file: string, shape: z.ZodType<Line>) =>
  new TextDecoder('utf-8', { fatal: true })
    .decode(readFileSync(file))
    .split('\n')
    .flatMap((line, at) => {
      try {
        return line.trim() ? [shape.parse(JSON.parse(line))] : [];
      } catch (cause) {
        const why =
          cause instanceof z.ZodError ? z.prettifyError(cause) : 'not JSON';
        throw new Error(`${file}, line ${at + 1}: ${why}`, { cause });
      }
    });

/** A workspace of these notes, written in this order. */
export async function workspaceOf(library: readonly Labelled[]) {
  const ws = await scratchWorkspace();
  const namesakes = new Map<string, number>();
  await addFiles(
    ws,
    library.map(({ title: given, tags, body }, at) => {
      const title = given.trim() || 'Untitled';
      const name = nameKey(safeName(title));
      tally(namesakes, name);
      return {
        path: noteFileName(title, '.md', namesakes.get(name)),
        text: `---\ntitle: ${JSON.stringify(title)}\ntags: ${JSON.stringify(tags)}\n---\n${body}`,
        modifiedAt: at,
      };
    }),
  );
  return ws;
}

/** The model at AI_BASE_URL, asked as the server asks it. */
export function modelFromEnvironment(): AskModel | null {
  const settings = readEnvironment(modelSettings, process.env);
  const model = connectModel(settings);
  return settings.AI_BASE_URL
    ? request => askForSuggestions(model, request)
    : null;
}
