import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { expect } from 'expect';
import { serveOnLoopback } from '../../dev/serverLoopback';
import { sha256Of } from '../../server/connectors/content';
import { s3Storage } from '../../server/services/s3';
import { mediaSettings } from '../../server/settings/media';
import { LIMITS, MEGABYTE } from '../../src/notes/limits';
import { useService, type Service } from '../support/services';

let seaweed: Service<'TEST_SEAWEED'>;
before(async () => void (seaweed = await useService('TEST_SEAWEED')));
after(() => seaweed?.close());

const storageWith = (env = {}) =>
  s3Storage({ ...mediaSettings.parse({}), ...seaweed.env, ...env });
const streamOf = (words: string) => Readable.from([Buffer.from(words)]);

test('the largest attachment streams in and out intact', async () => {
  const [storage, key, hash] = [
    storageWith(),
    randomUUID(),
    createHash('sha256'),
  ];
  function* film() {
    for (let sent = 0; sent < LIMITS.attachmentBytes; sent += MEGABYTE) {
      const chunk = randomBytes(MEGABYTE);
      hash.update(chunk);
      yield chunk;
    }
  }
  await storage.put(key, Readable.from(film()), LIMITS.attachmentBytes);
  expect(await sha256Of(await storage.get(key))).toBe(hash.digest('hex'));
});

test('an empty file is kept, and removing twice is no failure', async () => {
  const [storage, key] = [storageWith(), randomUUID()];
  await storage.put(key, streamOf(''), 0);
  expect(await text(await storage.get(key))).toBe('');
  await storage.remove(key);
  await storage.remove(key);
  await expect(storage.get(key)).rejects.toMatchObject({ code: 'notFound' });
});

test('an upload that breaks off, falls short or runs over stores nothing', async () => {
  async function* breaking() {
    yield Buffer.from('half');
    yield Buffer.from('full');
    throw new Error('The device hung up');
  }
  const storage = storageWith();
  for (const body of [
    Readable.from(breaking()),
    streamOf('short'),
    streamOf('far too long'),
  ]) {
    const key = randomUUID();
    await expect(storage.put(key, body, 8)).rejects.toThrow(
      /hung up|stated size/,
    );
    await expect(storage.get(key)).rejects.toMatchObject({ code: 'notFound' });
  }
});

test('a store that is down or turns the key away is unavailable, which is not "missing"', async context => {
  const down = await serveOnLoopback((_request, response) =>
    response.destroy(),
  );
  context.after(down.close);
  for (const env of [{ S3_URL: down.url }, { S3_SECRET_ACCESS_KEY: 'wrong' }]) {
    const storage = storageWith(env);
    const unavailable = { code: 'unavailable' };
    await expect(storage.put('key', streamOf('a'), 1)).rejects.toMatchObject(
      unavailable,
    );
    await expect(storage.get('key')).rejects.toMatchObject(unavailable);
    await expect(storage.remove('key')).rejects.toMatchObject(unavailable);
  }
});
