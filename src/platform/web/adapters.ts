import type { Adapters } from '../ports/adapters';
import { Gradient } from './Gradient';
import { keys } from './keys';
import { paintFrame } from './paintFrame';

export const browserAdapters: Adapters = {
  Gradient,
  keys,
  paintFrame,
};
