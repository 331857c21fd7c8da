/** The last index below `length` that passes, or -1, where all that pass come first. */
export function lastPassing(length: number, passes: (at: number) => boolean) {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(middle)) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
