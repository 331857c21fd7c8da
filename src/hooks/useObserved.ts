import { useSyncExternalStore } from 'react';
import type { Observable } from '../utils/observable';

export const useObserved = <Value>(source: Omit<Observable<Value>, 'set'>) =>
  useSyncExternalStore(source.subscribe, source.get);
