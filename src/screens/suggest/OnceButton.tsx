import { useState } from 'react';
import Button, { type ButtonProps } from '../../components/Button';
import { useOverlay } from '../../context/OverlayContext';

interface Props extends Omit<ButtonProps, 'busy' | 'onPress'> {
  run: () => Promise<unknown>;
}

/** Busy until its work ends: a second press would replace the Undo with one that undoes nothing. */
export default function OnceButton({ run, ...button }: Props) {
  const { attempt } = useOverlay();
  const [busy, setBusy] = useState(false);
  const press = () => {
    setBusy(true);
    attempt(() => run().finally(() => setBusy(false)));
  };
  return <Button {...button} busy={busy} onPress={press} />;
}
