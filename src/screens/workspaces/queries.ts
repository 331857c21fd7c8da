import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { listConnections } from '../../../contract/connections';
import type { ServerCall } from '../../../contract/endpoint';
import { ServerProblem } from '../../api/http';
import { useAccount } from '../../context/AccountContext';

const KEY = 'remotes';
const signedOut: ServerCall = () =>
  Promise.reject(new ServerProblem('signedOut'));

export const useServerCall = () => useAccount().connection?.call ?? signedOut;

export function useSignedIn() {
  const { connection, lapsed } = useAccount();
  return connection !== null && !lapsed;
}

/** Asks the server about the account that is signed in. Without one it makes no request. */
export function useAccountQuery<Data>(
  key: unknown[],
  ask: (call: ServerCall) => Promise<Data>,
) {
  const call = useServerCall();
  const signedIn = useSignedIn();
  return useQuery({
    queryKey: [KEY, useAccount().connection?.credentialRef, signedIn, ...key],
    queryFn: signedIn ? () => ask(call) : skipToken,
    // Offline, it says so rather than wait.
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });
}

export const useConnections = () =>
  useAccountQuery(['connections'], call => call(listConnections, {}));

/** Gives the way to ask all of these anew, after a change. */
export function useAskAgain() {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: [KEY] });
}
