import { z } from 'zod';
import { allOrNone, webAddress } from './read';

const bucket = z.object({
  S3_URL: webAddress,
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export const mediaSettings = bucket
  .partial()
  .extend({
    S3_REGION: z.string().default('us-east-1'),
    S3_ADDRESSING: z.enum(['path', 'host']).default('path'),
  })
  .superRefine(allOrNone(...Object.keys(bucket.shape)));

type MediaSettings = z.infer<typeof mediaSettings>;
export type BucketSettings = MediaSettings & z.infer<typeof bucket>;

export const hasBucket = <Given extends MediaSettings>(
  settings: Given,
): settings is Given & BucketSettings => settings.S3_URL !== undefined;
