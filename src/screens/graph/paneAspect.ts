import { Dimensions } from 'react-native';
import { WIDE } from '../../graph/layout/layOut';

const TALL = 0.66;

/** About the width over the height of the pane that a new map will be shown in. */
export function paneAspect() {
  const { width, height } = Dimensions.get('window');
  return height > width ? TALL : WIDE;
}
