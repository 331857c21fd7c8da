import { createHmac } from 'node:crypto';
import type { ServerSettings } from '../settings/settings';

/** Keyed, because codes, mail addresses and network addresses are few enough to try them all against a plain hash. */
export const keyedHash = (settings: ServerSettings, ...parts: string[]) =>
  createHmac('sha256', settings.SECRET_KEY)
    .update(JSON.stringify(parts))
    .digest();
