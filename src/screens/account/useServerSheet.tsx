import { useOverlay } from '../../context/OverlayContext';
import ServerSheet from './ServerSheet';

/** Gives the way to open the sheet in which a user names their own server. */
export function useServerSheet() {
  const { present } = useOverlay();
  return () => present(close => <ServerSheet onClose={close} />);
}
