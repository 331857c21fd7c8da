import type { ProblemCode } from '../contract/problem';

interface Circumstances {
  /** For the operator's log. Our own words only: never anything that a user or another service wrote. */
  why?: string;
  retryAfter?: number;
  cause?: unknown;
}

/** Thrown anywhere below a route, it becomes that route's reply. */
export class Problem extends Error {
  readonly code: ProblemCode;
  readonly retryAfter?: number;

  constructor(
    code: ProblemCode,
    { why, retryAfter, cause }: Circumstances = {},
  ) {
    super(why ?? code, { cause });
    this.name = 'Problem';
    this.code = code;
    this.retryAfter = retryAfter;
  }
}
