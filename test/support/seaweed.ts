import { randomUUID } from 'node:crypto';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { s3Storage } from '../../server/services/s3';
import { mediaSettings } from '../../server/settings/media';
import { freePorts, requireProgram, startDaemon } from './daemon';

const PARTS = ['s3', 'master', 'volume', 'filer'];

/** SeaweedFS as an S3 server, with every port on loopback and its telemetry off. `env` sets a server up for it. */
export async function startSeaweed() {
  requireProgram('weed', 'It is in conda-forge’s package seaweedfs.');
  const home = mkdtempSync(join(tmpdir(), 'quipu-seaweed-'));
  const ports = await freePorts(PARTS.length * 2);
  const env = {
    S3_URL: `http://127.0.0.1:${ports[0]}`,
    S3_BUCKET: 'quipu',
    S3_ACCESS_KEY_ID: 'quipu',
    S3_SECRET_ACCESS_KEY: randomUUID(),
  };
  const credentials = [
    { accessKey: env.S3_ACCESS_KEY_ID, secretKey: env.S3_SECRET_ACCESS_KEY },
  ];
  const identities = [{ name: 'quipu', credentials, actions: ['Admin'] }];
  writeFileSync(join(home, 's3.json'), JSON.stringify({ identities }));

  const storage = s3Storage({ ...mediaSettings.parse({}), ...env });
  const close = await startDaemon(
    home,
    [
      ...['weed', `-logdir=${home}`, 'server', `-dir=${home}`],
      ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
      ...[
        '-master.peers=none',
        '-master.volumeSizeLimitMB=512',
        '-volume.max=32',
      ],
      ...['-s3', '-s3.config=s3.json', '-s3.iam=false', '-s3.port.iceberg=0'],
      ...[
        `-s3.localSocket=${home}/s3.sock`,
        `-filer.localSocket=${home}/filer.sock`,
      ],
      ...PARTS.flatMap((part, n) => [
        `-${part}.port=${ports[2 * n]}`,
        `-${part}.port.grpc=${ports[2 * n + 1]}`,
      ]),
    ],
    // It makes the bucket at an administrator's first write.
    () => storage.put('ready', Readable.from([Buffer.from('.')]), 1),
  );
  return { env, close };
}
