import { readFileSync } from 'node:fs';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

export const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .transform(address => address.replace(/\/$/, ''));

export const wholeNumber = z.coerce.number().int().nonnegative();

export const commaList = <T>(item: z.ZodType<T, string>) =>
  z
    .string()
    .transform(list => list.split(',').map(part => part.trim()))
    .pipe(z.array(item));

/** A setting that names a file, and stands for what `read` makes of it. */
export const fileHolding = <T>(what: string, read: (bytes: Buffer) => T) =>
  z.string().transform((path, context) => {
    try {
      return read(readFileSync(path));
    } catch {
      context.addIssue(`must name a readable file that holds ${what}`);
      return z.NEVER;
    }
  });

/** For settings that make sense only together. */
export const allOrNone =
  (...names: string[]) =>
  (values: Record<string, unknown>, context: z.RefinementCtx) => {
    const missing = names.filter(name => values[name] === undefined);
    if (missing.length === names.length) return;
    for (const name of missing) {
      context.addIssue({ code: 'custom', path: [name] });
    }
  };

/** Reads settings, or throws with a line for each that is missing or wrong. An empty one counts as unset. */
export function readEnvironment<T>(schema: z.ZodType<T>, env: Environment): T {
  const given = Object.fromEntries(
    Object.entries(env).flatMap(([name, value]) =>
      value?.trim() ? [[name, value.trim()]] : [],
    ),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `  ${name}: ${message}` : `  ${name} is not set`;
  });
  throw new Error(['Check these settings:', ...lines].join('\n'));
}
