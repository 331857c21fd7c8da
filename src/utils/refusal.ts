/**
 * A failure that the user can be told about. `reason` is the key of its sentence in src/locales, such as
 * `library.refused.emptyTitle`, and `values` fills that sentence in.
 */
export class Refusal extends Error {
  readonly reason: string;
  readonly values: Record<string, string | number>;

  constructor(reason: string, values: Record<string, string | number> = {}) {
    super(reason);
    this.name = 'Refusal';
    this.reason = reason;
    this.values = values;
  }
}
