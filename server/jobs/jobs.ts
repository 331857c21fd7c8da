import type { Services } from '../services/services';
import { startSweeping } from './sweep';
import { startSyncing } from './syncing';

/** Work that goes on beside the requests, on every server at once. It starts, and gives back the way to stop it. */
export type Job = (services: Services) => Promise<() => Promise<void>>;

export const jobs: Job[] = [startSweeping, startSyncing];
