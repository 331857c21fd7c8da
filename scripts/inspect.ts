import { basename, join, resolve } from 'node:path';
import { explain } from '../src/locales/explain';
import i18n from '../src/locales/i18n';
import { createFileAt, filesAt } from '../src/platform/node/files';
import { redrawWithSharp } from '../src/platform/node/redraw';
import { writeAll } from '../src/platform/ports/fileStreams';
import { noteFacts } from '../src/store/inspect';
import { searchNotes } from '../src/store/search';
import { sortedByCodePoint } from '../src/store/spelling';
import { eachFile } from '../src/store/transfer/exportFiles';
import { importFiles } from '../src/store/transfer/importFiles';
import { SKIP_VALUES } from '../src/store/transfer/report';
import { Refusal } from '../src/utils/refusal';
import { scratchWorkspace } from './scratchWorkspace';
import { parseArgs } from 'node:util';

const USAGE =
  'Usage: npm run -s inspect -- FOLDER... [--search QUERY]... [--export DIR [--as files|html|docx]]';

// Not strict, since a query may begin with a dash.
const { values, positionals } = parseArgs({
  strict: false,
  options: {
    search: { type: 'string', multiple: true },
    export: { type: 'string' },
    as: { type: 'string' },
  },
});
const {
  search: queries = [],
  export: exportTo,
  as = 'files',
  ...unknown
} = values as { search?: string[]; export?: string; as?: string };

async function inspect(folder: string) {
  const ws = await scratchWorkspace();
  const report = await importFiles(ws, filesAt(folder));
  if (report.failure) throw report.failure as Error;

  const search = new Map<string, string[]>();
  for (const query of queries) {
    const { items } = await searchNotes(ws, query, { limit: report.notes });
    search.set(query, sortedByCodePoint(items.map(hit => hit.path)));
  }
  if (exportTo) {
    const create = (path: string) =>
      createFileAt(join(exportTo, basename(resolve(folder)), path));
    if (as === 'html' || as === 'docx') {
      const documents = await import('../src/store/transfer/exportDocument');
      await documents.exportEveryNote(ws, as, create, redrawWithSharp);
    } else {
      await eachFile(ws, async file =>
        writeAll(await create(file.path), file.chunks),
      );
    }
  }
  const notes = await noteFacts(ws);
  await ws.store.close();
  const skipped = sortedByCodePoint(report.skipped, file => file.path).map(
    ({ path, kind }) =>
      [path, i18n.t(`transfer.skipped.${kind}.cause`, SKIP_VALUES)] as const,
  );
  return {
    notes,
    skipped: Object.fromEntries(skipped),
    search: Object.fromEntries(search),
  };
}

async function main() {
  if (
    positionals.length === 0 ||
    Object.keys(unknown).length > 0 ||
    !['files', 'html', 'docx'].includes(as)
  )
    throw new Error(USAGE);
  for (const folder of positionals)
    console.log(JSON.stringify(await inspect(folder)));
}

main().catch((error: Error) => {
  console.error(error instanceof Refusal ? explain(error) : error.message);
  process.exitCode = 1;
});
