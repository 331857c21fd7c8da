import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import type { AccountState } from '../../api/accountKeeper';
import { useAccountKeeper } from '../../context/AccountContext';
import { goTo } from '../../navigation/go';

type Errand = 'purchase' | 'restore';
type Shortfall = 'pending' | 'cancelled' | 'nothing';

const signedIn = ({ account, lapsed }: AccountState) => account && !lapsed;

/** Purchase and Restore. Both need an account, so they lead through the sign-in and then carry on. */
export function useCheckout() {
  // Read at the moment of use: on coming back from the sign-in, this screen has yet to be drawn again.
  const keeper = useAccountKeeper();
  const putOff = useRef<Errand | null>(null);

  const { mutate, data, error, isPending, variables } = useMutation({
    async mutationFn(errand: Errand): Promise<Shortfall | null> {
      const { billing } = keeper.get();
      if (errand === 'restore') {
        return (await billing.restore()).proActive ? null : 'nothing';
      }
      const { outcome } = await billing.purchase();
      return outcome === 'purchased' ? null : outcome;
    },
  });

  useFocusEffect(
    useCallback(() => {
      if (putOff.current && signedIn(keeper.get())) mutate(putOff.current);
      putOff.current = null;
    }, [keeper, mutate]),
  );

  const start = (errand: Errand) => {
    if (isPending) return;
    if (signedIn(keeper.get())) return mutate(errand);
    putOff.current = errand;
    goTo('SignIn');
  };

  return {
    start,
    busyWith: isPending ? variables : null,
    outcome: data,
    error,
  };
}
