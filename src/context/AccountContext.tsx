import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { openAccountKeeper, type AccountKeeper } from '../api/accountKeeper';
import { useObserved } from '../hooks/useObserved';
import { useOnline } from '../hooks/useOnline';
import { useAdapters } from './AdaptersContext';
import { requiredContext } from './required';

const [AccountContext, useAccountKeeper] =
  requiredContext<AccountKeeper>('Account');

export { useAccountKeeper };

/** Who is signed in, on which server, and whether they have Pro. `useAccountKeeper().actions` changes that. */
export const useAccount = () => useObserved(useAccountKeeper());

/** Catches up with the server and the store at launch, and whenever the app comes to the front or back online. */
function CatchingUp() {
  const { catchUp } = useAccountKeeper().actions;
  const { billing } = useAccount();
  const online = useOnline();
  const [returns, setReturns] = useState(0);

  useEffect(() => {
    const listening = AppState.addEventListener('change', status => {
      if (status === 'active') setReturns(count => count + 1);
    });
    return () => listening.remove();
  }, []);
  useEffect(() => {
    if (online) void catchUp();
  }, [catchUp, online, returns]);
  useEffect(
    () => (online ? billing.watch(() => {}) : undefined),
    [billing, online, returns],
  );
  return null;
}

export function AccountProvider({ children }: { children: ReactNode }) {
  const { account } = useAdapters();
  const [keeper, setKeeper] = useState<AccountKeeper | null>(null);
  useEffect(() => {
    void openAccountKeeper(account, AsyncStorage).then(setKeeper);
  }, [account]);
  return (
    keeper && (
      <AccountContext value={keeper}>
        <CatchingUp />
        {children}
      </AccountContext>
    )
  );
}
