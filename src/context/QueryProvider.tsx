import NetInfo from '@react-native-community/netinfo';
import {
  focusManager,
  notifyManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

function makeQueryClient(): QueryClient {
  // Left on, NetInfo would test the connection by calling a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(state => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener(setFocused => {
    const watch = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => watch.remove();
  });
  // By default a result waits for a timer, and so often for a frame that is drawn without it.
  notifyManager.setScheduler(notify => void Promise.resolve().then(notify));
  // A change is tried when it is asked for, and fails then if it must: none waits unseen for the network.
  return new QueryClient({
    defaultOptions: { mutations: { networkMode: 'always' } },
  });
}

export function QueryProvider({ children }: { children: ReactNode }) {
  const [client] = useState(makeQueryClient);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
