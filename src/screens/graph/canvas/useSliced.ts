import { useLayoutEffect, useRef, useState } from 'react';
import { finishInSlices, type Work } from '../../../utils/work';

/** Short enough to leave a frame most of its time. */
const SLICE_MS = 5;
/** Before there is a first result, nothing on the screen is moving. */
const FIRST_SLICE_MS = 20;

/**
 * Like `useMemo`, for work that is done between frames: it gives the last result until the next is ready.
 * Work that has begun is finished, so that changes which come faster than it cannot starve it.
 */
export function useSliced<Result>(job: (() => Work<Result>) | null) {
  const [result, setResult] = useState<Result | null>(null);
  const state = useRef({ job, running: false, sliceMs: FIRST_SLICE_MS });

  useLayoutEffect(() => {
    const { current } = state;
    current.job = job;
    if (!job) setResult(null);
    if (current.running) return;
    async function catchUp() {
      current.running = true;
      for (let begun; current.job && current.job !== begun;) {
        begun = current.job;
        const made = await finishInSlices(begun(), {
          sliceMs: current.sliceMs,
        });
        current.sliceMs = SLICE_MS;
        setResult(state.current.job && made);
      }
      current.running = false;
    }
    void catchUp();
  }, [job]);

  return job && result;
}
