import {
  appraiseText,
  learnFromLibrary,
  withModel,
} from '../src/store/suggest';
import { onDevice } from '../src/suggest/appraise';
import {
  labelled,
  modelFromEnvironment,
  query,
  readLines,
  workspaceOf,
} from './suggestLibrary';

async function main(files: string[]) {
  if (files.length !== 2)
    throw new Error('Usage: npm run -s suggest -- LIBRARY.jsonl QUERIES.jsonl');
  const ask = modelFromEnvironment();
  const queries = readLines(files[1], query);
  const ws = await workspaceOf(readLines(files[0], labelled));
  await learnFromLibrary(ws);
  for (const [at, { body }] of queries.entries()) {
    const appraisal = await appraiseText(ws, {
      format: 'markdown',
      text: body,
    });
    let found = onDevice(appraisal);
    try {
      if (ask) found = await withModel(ws, appraisal, ask);
    } catch (error) {
      console.error(
        `Query ${at + 1} has on-device suggestions only: ${(error as Error).message}`,
      );
    }
    console.log(
      JSON.stringify({
        tags: found.tags.map(({ tag }) => tag),
        titles: found.titles.map(({ title }) => title),
      }),
    );
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
