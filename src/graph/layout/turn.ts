import { lengthOf, type Points } from '../geometry';
import { degreeOf, type Network } from '../network';

/** Turns, and if it helps mirrors, a layout about the origin so that its hubs lie as they do in `model`. */
export function turnToMatch(network: Network, { x, y }: Points, model: Points) {
  let [xx, xy, yx, yy] = [0, 0, 0, 0];
  for (let node = 0; node < network.size; node++) {
    const weight = degreeOf(network, node);
    xx += weight * x[node] * model.x[node];
    xy += weight * x[node] * model.y[node];
    yx += weight * y[node] * model.x[node];
    yy += weight * y[node] * model.y[node];
  }
  const flip = lengthOf(xx - yy, xy + yx) > lengthOf(xx + yy, xy - yx) ? -1 : 1;
  const angle = Math.atan2(xy - flip * yx, xx + flip * yy);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  for (let node = 0; node < network.size; node++) {
    const along = x[node];
    const across = flip * y[node];
    x[node] = along * cos - across * sin;
    y[node] = along * sin + across * cos;
  }
}
