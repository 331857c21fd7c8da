import type { ShareLogin } from '../../../../contract/connections';
import { decodePath } from '../../../notes/paths';

const ADDRESS =
  /^(smb:\/\/|\/\/|\\\\)?(?:([^@/\\:]+)@)?([^/\\]+)(?:[/\\]([^/\\]*))?/i;

/** Sorts a whole address in the host's field, as Finder or Explorer writes it, into the fields that it fills. */
export function withAddressSorted(typed: ShareLogin): ShareLogin {
  const [, scheme, user, host, share] = ADDRESS.exec(typed.host.trim()) ?? [];
  const plain = (part?: string) =>
    scheme?.includes(':') && part ? decodePath(part) : part;
  return {
    ...typed,
    host: host ?? typed.host,
    share: plain(share) || typed.share,
    user: plain(user) || typed.user,
  };
}
