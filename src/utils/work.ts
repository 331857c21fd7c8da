import { pause } from './pause';

/** Long work that can be set aside at each `yield`, where it may tell the share of it that is done. */
export type Work<Result = void> = Generator<number | void, Result, void>;

const SLICE_MS = 12;
const BATCH = 1024;

/** Calls `step` on consecutive ranges that cover 0 to `count`. Hot loops stay in plain functions, which engines compile better than generators. */
export function* inBatches(
  count: number,
  step: (from: number, to: number) => void,
  batch = BATCH,
): Work {
  for (let from = 0; from < count; from += batch) {
    step(from, Math.min(count, from + batch));
    yield;
  }
}

export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

interface Watcher {
  onProgress?: (share: number) => void;
  cancelled?: () => boolean;
  sliceMs?: number;
}

/** Runs the work between input and drawing. Resolves to null once cancelled. */
export async function finishInSlices<Result>(
  work: Work<Result>,
  { onProgress, cancelled, sliceMs = SLICE_MS }: Watcher = {},
): Promise<Result | null> {
  while (!cancelled?.()) {
    const deadline = Date.now() + sliceMs;
    let share;
    do {
      const step = work.next();
      if (step.done) return step.value;
      share = step.value ?? share;
    } while (Date.now() < deadline);
    if (share !== undefined) onProgress?.(share);
    await pause();
  }
  return null;
}
