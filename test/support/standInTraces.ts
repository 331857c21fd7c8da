import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const textsUnder = (folder: string, kinds: RegExp) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(name => kinds.test(name))
    .map(name => readFileSync(join(folder, name), 'utf8'));

const SOURCE = /\.(tsx?|js)$/;
const shipped = ['contract', 'editor', 'server', 'src', 'web']
  .flatMap(folder => textsUnder(folder, SOURCE))
  .join();

/** The sentences that only the stand-ins hold. A bundler keeps them as they are. */
const devSentences = textsUnder('dev', SOURCE)
  .flatMap(text => text.match(/(?<=')[a-z]+(?: [\w,.]+){4,}(?=')/gi) ?? [])
  .filter(sentence => !shipped.includes(sentence));

/** Those of them that are in the code of a build. */
export function standInTraces(folder: string) {
  const files = textsUnder(folder, /\.(m?js|html|bundle)$/);
  if (files.length === 0) throw new Error(`Nothing is built in ${folder}.`);
  return devSentences.filter(sentence =>
    files.some(text => text.includes(sentence)),
  );
}
