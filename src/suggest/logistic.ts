// Logistic regression that starts from given weights and leaves them only as far as the examples demand.
import { inBatches, type Work } from '../utils/work';

export type Signals<Name extends string> = Record<Name, number>;

export interface Example {
  /** The signals, in the order of the weights. */
  row: number[];
  /** From 0 to 1. */
  outcome: number;
}

export const exampleFor = <Name extends string>(
  weights: Signals<Name>,
  signals: Signals<Name>,
  outcome: number,
): Example => ({
  row: (Object.keys(weights) as Name[]).map(name => signals[name]),
  outcome,
});

export const sigmoid = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));

export const logit = (chance: number) => Math.log(chance / (1 - chance));

export function chanceOf<Name extends string>(
  weights: Signals<Name>,
  signals: Signals<Name>,
): number {
  let sum = 0;
  for (const name in weights) sum += weights[name] * signals[name];
  return sigmoid(sum);
}

/** Solves a symmetric, positive definite system by Cholesky's method. Reads the lower triangle, and overwrites it. */
export function solve(
  matrix: Float64Array[],
  right: ArrayLike<number>,
): Float64Array {
  const answer = Float64Array.from(right);
  matrix.forEach((row, i) => {
    for (let j = 0; j <= i; j++) {
      let rest = row[j];
      for (let k = 0; k < j; k++) rest -= row[k] * matrix[j][k];
      row[j] = j < i ? rest / matrix[j][j] : Math.sqrt(rest);
      if (j < i) answer[i] -= row[j] * answer[j];
    }
    answer[i] /= row[i];
  });
  for (let i = matrix.length - 1; i >= 0; i--) {
    for (let j = i + 1; j < matrix.length; j++)
      answer[i] -= matrix[j][i] * answer[j];
    answer[i] /= matrix[i][i];
  }
  return answer;
}

const MOST_ROUNDS = 12;
const SETTLED = 0.02;
// Newton's method overshoots where the starting weights are confidently wrong.
const LONGEST_STEP = 1;

/** `firmness` is the precision of a Gaussian prior around `start`. */
export function* fit<Name extends string>(
  start: Signals<Name>,
  examples: readonly Example[],
  firmness: number,
): Work<Signals<Name>> {
  const names = Object.keys(start) as Name[];
  const weights = names.map(name => start[name]);
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const slope = names.map((name, i) => firmness * (weights[i] - start[name]));
    const curve = names.map((_, i) =>
      new Float64Array(i + 1).fill(firmness, i),
    );
    yield* inBatches(
      examples.length,
      (from, to) => {
        for (let at = from; at < to; at++) {
          const { row, outcome } = examples[at];
          let sum = 0;
          for (let i = 0; i < row.length; i++) sum += weights[i] * row[i];
          const chance = sigmoid(sum);
          for (let i = 0; i < row.length; i++) {
            if (row[i] === 0) continue;
            slope[i] += (chance - outcome) * row[i];
            const bend = chance * (1 - chance) * row[i];
            for (let j = 0; j <= i; j++) curve[i][j] += bend * row[j];
          }
        }
      },
      256,
    );
    const step = solve(curve, slope);
    const longest = Math.max(...step.map(Math.abs));
    step.forEach(
      (by, i) => (weights[i] -= by / Math.max(1, longest / LONGEST_STEP)),
    );
    if (longest < SETTLED) break;
  }
  return Object.fromEntries(
    names.map((name, i) => [name, weights[i]]),
  ) as Signals<Name>;
}
