import { startSamba } from './samba';
import { startSeaweed } from './seaweed';

export const starters = { TEST_SAMBA: startSamba, TEST_SEAWEED: startSeaweed };

type Name = keyof typeof starters;
export type Service<Which extends Name> = Awaited<
  ReturnType<(typeof starters)[Which]>
>;

/** The one that withServices.ts has started for the whole run, or else one of the caller's own. */
export async function useService<Which extends Name>(
  name: Which,
): Promise<Service<Which>> {
  const running = process.env[name];
  return running
    ? { ...JSON.parse(running), close: async () => {} }
    : ((await starters[name]()) as Service<Which>);
}
