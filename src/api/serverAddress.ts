import { Refusal } from '../utils/refusal';

const ADDRESS =
  /^(?:(https?):\/\/)?([\p{L}\p{N}][\p{L}\p{N}._-]*|\[[\da-f:]+\])(?::(\d{1,5}))?(?:[/?#]\S*)?$/u;
const THIS_DEVICE = ['localhost', '127.0.0.1'];

/** The origin of a server, from its address as someone types it or pastes it from a page of that server. */
export function serverOrigin(typed: string): string {
  const match = ADDRESS.exec(typed.normalize('NFKC').trim().toLowerCase());
  if (!match) throw new Refusal('account.refused.notAnAddress');
  const [, givenScheme, host, port] = match;
  const local = THIS_DEVICE.includes(host);
  const scheme = givenScheme ?? (local ? 'http' : 'https');
  if (scheme === 'http' && !local) {
    throw new Refusal('account.refused.notEncrypted');
  }
  const usualPort = scheme === 'https' ? '443' : '80';
  return `${scheme}://${host}${port && port !== usualPort ? `:${port}` : ''}`;
}

/** An origin as it is shown to people. */
export const serverName = (origin: string) => origin.replace(/^\w+:\/\//, '');
