import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useAccount } from '../../context/AccountContext';
import { goTo } from '../../navigation/go';

type Errand = 'purchase' | 'restore';
type Shortfall = 'pending' | 'cancelled' | 'nothing';

/** Purchase and Restore. Both need an account, so they lead through the sign-in and then carry on. */
export function useCheckout() {
  const { account, lapsed, billing } = useAccount();
  const signedIn = account !== null && !lapsed;
  const putOff = useRef<Errand | null>(null);

  const { mutate, data, error, isPending, variables } = useMutation({
    async mutationFn(errand: Errand): Promise<Shortfall | null> {
      if (errand === 'restore') {
        return (await billing.restore()).proActive ? null : 'nothing';
      }
      const { outcome } = await billing.purchase();
      return outcome === 'purchased' ? null : outcome;
    },
  });

  useFocusEffect(
    useCallback(() => {
      if (putOff.current && signedIn) mutate(putOff.current);
      putOff.current = null;
    }, [mutate, signedIn]),
  );

  const start = (errand: Errand) => {
    if (isPending) return;
    if (signedIn) return mutate(errand);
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
