import { useSize } from '../../theme/size';
import ListPane from './ListPane';

/** On a wider screen the shell draws the list, so that it stays beside an open note. */
export default function ListScreen() {
  return useSize() === 'phone' && <ListPane />;
}
