import type { FastifyInstance } from 'fastify';
import { Problem } from './problem';

/** A value of two bytes costs a hundred when it is parsed, and thousands when the schema faults it. */
const MOST_VALUES = 50_000;
const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE] = Buffer.from('"\\,[{');

function hasTooManyValues(json: Buffer): boolean {
  let values = 0;
  for (let at = 0; at < json.length && values <= MOST_VALUES; at++) {
    const byte = json[at];
    if (byte === COMMA || byte === BRACKET || byte === BRACE) values++;
    if (byte !== QUOTE) continue;
    for (at++; at < json.length && json[at] !== QUOTE; at++) {
      if (json[at] === BACKSLASH) at++;
    }
  }
  return values > MOST_VALUES;
}

/** With JSON as the only body, another site can't post here without the browser asking leave first. */
export function takeOnlyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      if (hasTooManyValues(body)) done(new Problem('tooLarge'));
      else void parse(request, body.toString(), done);
    },
  );
}
