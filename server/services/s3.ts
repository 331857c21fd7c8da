import { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { Problem } from '../problem';
import type { BucketSettings } from '../settings/media';
import { exactly, type MediaStorage } from './mediaStorage';

const CONNECT_MS = 10_000;
const IDLE_MS = 60_000;

function report(cause: unknown): never {
  if (cause instanceof NoSuchKey) throw new Problem('notFound');
  throw new Problem('unavailable', { why: 'The media storage failed', cause });
}

/** Any storage that speaks S3's protocol. */
export function s3Storage(settings: BucketSettings): MediaStorage {
  const Bucket = settings.S3_BUCKET;
  // All is given here, so that the SDK never asks a cloud's metadata address for it.
  const client = new S3Client({
    endpoint: settings.S3_URL,
    region: settings.S3_REGION,
    defaultsMode: 'standard',
    forcePathStyle: settings.S3_ADDRESSING === 'path',
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    // Many compatible stores reject the checksum trailers that the SDK would add to a stream.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Failures are thrown, and the server's own log says what may be said of them.
    logger: { debug() {}, info() {}, warn() {}, error() {} },
    requestHandler: { connectionTimeout: CONNECT_MS, socketTimeout: IDLE_MS },
  });

  return {
    async put(Key, body, ContentLength) {
      const stopping = new AbortController();
      const abortSignal = stopping.signal;
      const Body = Readable.from(exactly(body, ContentLength), {
        objectMode: false,
      });
      // The SDK does not watch the stream, and would wait for the rest of one that has failed.
      Body.on('error', error => stopping.abort(error));
      try {
        const command = new PutObjectCommand({
          Bucket,
          Key,
          Body,
          ContentLength,
        });
        await client.send(command, { abortSignal });
      } catch (error) {
        abortSignal.throwIfAborted();
        report(error);
      }
    },

    async get(Key) {
      const { Body } = await client
        .send(new GetObjectCommand({ Bucket, Key }))
        .catch(report);
      return Body as Readable;
    },

    async remove(Key) {
      await client
        .send(new DeleteObjectCommand({ Bucket, Key }))
        .catch((error: unknown) => error instanceof NoSuchKey || report(error));
    },
  };
}
