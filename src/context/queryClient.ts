import NetInfo from '@react-native-community/netinfo';
import { onlineManager, QueryClient } from '@tanstack/react-query';

export function makeQueryClient(): QueryClient {
  // Left on, NetInfo would test the connection by calling a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(state => setOnline(state.isConnected !== false)),
  );
  // A change is tried when it is asked for, and fails then if it must: none waits unseen for the network.
  return new QueryClient({
    defaultOptions: { mutations: { networkMode: 'always' } },
  });
}
