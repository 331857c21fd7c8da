import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { SMB_HOST } from '../../../contract/connections';

const SMB_PORT = 445;

/** One entry of the operator's list: a range of addresses, or a name wherever it leads. */
export type Reach = { port: number } & ({ range: string } | { name: string });

export interface Destination {
  name: string;
  address: string;
  port: number;
}

function splitHost(host: string) {
  const [, name, port = SMB_PORT] = SMB_HOST.exec(host.toLowerCase()) ?? [];
  return name && +port > 0 && +port < 65_536
    ? { name: name.replace(/^\[|\]$/g, ''), port: +port }
    : null;
}

/** Reads `nas.lan`, `192.168.1.20`, `192.168.1.0/24` or `[fd00::]/64`, each with an optional `:port` at the end. */
export function parseReach(entry: string): Reach | null {
  const bits = /\/(\d+)(?=:\d+$|$)/.exec(entry);
  const host = splitHost(bits ? entry.replace(bits[0], '') : entry);
  if (!host) return null;
  const family = isIP(host.name);
  if (!family) return bits || /^[\d.]+$|:/.test(host.name) ? null : host;
  const range = `${host.name}/${bits?.[1] ?? (family === 4 ? 32 : 128)}`;
  return ipaddr.isValidCIDR(range) ? { range, port: host.port } : null;
}

function isWithin(address: string, range: string) {
  const parsed = ipaddr.process(address);
  const [network, bits] = ipaddr.parseCIDR(range);
  return parsed.kind() === network.kind() && parsed.match(network, bits);
}

/**
 * Decides where a host that a user typed may be reached. A name is resolved once, and the connection goes to the
 * address that was checked. Names that are unknown and names that are forbidden look alike, unless they are listed.
 */
export async function destinationOf(
  host: string,
  allowed: Reach[],
  resolve: (name: string) => Promise<string[]>,
): Promise<Destination | 'forbidden' | 'unknown'> {
  const target = splitHost(host);
  const rules = allowed.filter(({ port }) => port === target?.port);
  const listed = rules.some(
    rule => 'name' in rule && rule.name === target?.name,
  );
  const ranges = rules.flatMap(rule => ('range' in rule ? [rule.range] : []));
  if (!target || (!listed && ranges.length === 0)) return 'forbidden';

  const addresses = isIP(target.name)
    ? [target.name]
    : await resolve(target.name).catch(() => []);
  const address = addresses
    .sort((a, b) => isIP(a) - isIP(b))
    .find(each => listed || ranges.some(range => isWithin(each, range)));
  if (address) return { ...target, address };
  return listed ? 'unknown' : 'forbidden';
}
