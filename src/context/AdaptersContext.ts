import type { Adapters } from '../platform/ports/adapters';
import { requiredContext } from './required';

export const [AdaptersContext, useAdapters] =
  requiredContext<Adapters>('Adapters');
