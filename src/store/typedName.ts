import { Refusal } from '../utils/refusal';

/** The name of a workspace or a folder as it was typed, made ready to store. */
export function typedName(typed: string, limit: number): string {
  const name = typed.replace(/\s+/g, ' ').trim();
  if (!name) throw new Refusal('store.refused.emptyName');
  if (Array.from(name).length > limit)
    throw new Refusal('store.refused.longName', { limit });
  return name;
}
