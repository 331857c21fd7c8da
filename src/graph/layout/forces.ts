import { blankPoints, type Points, scaled, TURN } from '../geometry';
import { degreeOf, type Network } from '../network';
import { inBatches, type Work } from '../../utils/work';
import { gatherKin } from './kin';
import { Repulsion } from './repulsion';
import { roomyScale } from './scale';
import { meanLinkLength } from './sketch';

const MOMENTUM = 0.6;
const STEP = 0.9;
const LONGEST_STRIDE = 0.5;
/** Past this distance gravity grows steeply, so that a few stragglers do not shrink the rest of the picture. */
const RIM = 2.2;
const MOST_SLACK = 0.55;

/** A graph whose links are short beside its width, as a tree's are, would be small knots far apart unless it were pressed together harder. */
const KNOTTY = { linkLength: 0.15, gravity: 1.7, near: 34 };
const WOVEN = { linkLength: 0.42, gravity: 0.5, near: 8 };

const between = (from: number, to: number, share: number) =>
  from + (to - from) * share;

/** Links pull, nodes push, and gravity keeps the whole round, at a constant size with a spread of 1 on each axis. */
class Forces {
  readonly repulsion: Repulsion;
  private readonly network: Network;
  private readonly speeds: Points;
  /** A link is as strong as its busier end, which keeps a hub's notes around it. */
  private readonly strengths: Float64Array;
  /** The share of a link's pull that does not grow with its length, so that a stray link does not draw a note out of its topic. */
  private readonly slack: number;

  private readonly spacing: number;

  private linkLength: number;
  /** Each link's pull times its length, summed. */
  private tension = 0;
  private lengths = 0;

  constructor(network: Network, start: Points) {
    const { size, neighbours } = network;
    this.network = network;
    this.repulsion = new Repulsion(size);
    this.repulsion.centres.x.set(start.x);
    this.repulsion.centres.y.set(start.y);
    this.speeds = blankPoints(size);
    this.strengths = new Float64Array(size);
    for (let node = 0; node < size; node++) {
      const degree = degreeOf(network, node);
      this.repulsion.masses[node] = Math.sqrt(degree + 1);
      this.strengths[node] = Math.min(degree, 60) ** 0.42;
    }
    const cycles = neighbours.length / 2 - size + 1;
    this.slack = MOST_SLACK * Math.min(1, (5 * cycles) / size);
    this.spacing = 3.5 / Math.sqrt(size);

    this.linkLength = meanLinkLength(network, start);
  }

  /** `heat`, from 1 down to 0, limits how far a node may move. At 0 the pass only takes the links' measure. */
  *pass(heat: number, angle: number): Work {
    const { size, neighbours } = this.network;
    const woven = Math.max(
      0,
      Math.min(
        1,
        (this.linkLength - KNOTTY.linkLength) /
          (WOVEN.linkLength - KNOTTY.linkLength),
      ),
    );
    const gravity = between(KNOTTY.gravity, WOVEN.gravity, woven);
    const near = this.spacing * between(KNOTTY.near, WOVEN.near, woven);
    this.normalise();
    yield* this.repulsion.measure(angle, near, 0.3 * this.spacing);
    // Push and gravity are scaled to balance the links, so no constant depends on the graph's size or density.
    const push = (this.tension * (1 + gravity)) / this.expansion();
    const mass = this.repulsion.masses[2 * size - 2];
    const pull = (this.tension * gravity) / (2 * mass);
    const limit = LONGEST_STRIDE * heat * (heat + this.spacing);
    this.tension = this.lengths = 0;
    yield* inBatches(size, (from, to) => {
      for (let node = from; node < to; node++) {
        this.move(node, push, pull, limit);
      }
    });
    this.linkLength = this.lengths / neighbours.length;
  }

  private normalise() {
    const { size } = this.network;
    const { x, y } = this.repulsion.centres;
    let meanX = 0;
    let meanY = 0;
    let squares = 0;
    for (let node = 0; node < size; node++) {
      meanX += x[node];
      meanY += y[node];
      squares += x[node] * x[node] + y[node] * y[node];
    }
    meanX /= size;
    meanY /= size;
    const scale = Math.sqrt(2 / (squares / size - meanX ** 2 - meanY ** 2));
    for (let node = 0; node < size; node++) {
      x[node] = (x[node] - meanX) * scale;
      y[node] = (y[node] - meanY) * scale;
    }
  }

  private expansion() {
    const { size } = this.network;
    const { masses, centres, pushes } = this.repulsion;
    let sum = 0;
    for (let node = 0; node < size; node++) {
      sum +=
        masses[node] *
        (pushes.x[node] * centres.x[node] + pushes.y[node] * centres.y[node]);
    }
    return sum;
  }

  private move(node: number, push: number, pull: number, limit: number) {
    const { strengths, speeds, slack, linkLength } = this;
    const { starts, neighbours } = this.network;
    const { masses, pushes, centres } = this.repulsion;
    const { x, y } = centres;
    const nodeX = x[node];
    const nodeY = y[node];
    const own = strengths[node];
    const astray = Math.max(0, nodeX * nodeX + nodeY * nodeY - RIM * RIM);
    let stiffness = masses[node] * pull * (1 + astray);
    let forceX = masses[node] * push * pushes.x[node] - stiffness * nodeX;
    let forceY = masses[node] * push * pushes.y[node] - stiffness * nodeY;
    let tension = 0;
    let lengths = 0;
    for (let at = starts[node], end = starts[node + 1]; at < end; at++) {
      const other = neighbours[at];
      const dx = x[other] - nodeX;
      const dy = y[other] - nodeY;
      const length = Math.sqrt(dx * dx + dy * dy);
      const spring =
        (strengths[other] > own ? strengths[other] : own) *
        (1 - slack + (slack * linkLength) / (0.3 * linkLength + length));
      forceX += spring * dx;
      forceY += spring * dy;
      stiffness += spring;
      tension += spring * length * length;
      lengths += length;
    }
    this.tension += tension / 2;
    this.lengths += lengths;

    const speedX = MOMENTUM * speeds.x[node] + (STEP * forceX) / stiffness;
    const speedY = MOMENTUM * speeds.y[node] + (STEP * forceY) / stiffness;
    const speed = Math.sqrt(speedX * speedX + speedY * speedY);
    const brake = speed > limit ? limit / speed : 1;
    x[node] += speeds.x[node] = speedX * brake;
    y[node] += speeds.y[node] = speedY * brake;
  }
}

/** Settles the sketch of a connected network, and returns it in the map's units. */
export function* relax(
  network: Network,
  start: Points,
  random: () => number,
): Work<Points> {
  const { size } = network;
  const passes = Math.min(120, Math.max(28, 1500 / Math.sqrt(size)));
  const forces = new Forces(network, start);
  yield* forces.pass(0, 0);
  for (let pass = 0; pass < passes; pass++) {
    yield* forces.pass(1 - pass / passes, random() * TURN);
    yield pass / passes;
  }
  const { centres } = forces.repulsion;
  const scale = roomyScale(network, centres, forces.repulsion.closestPairs());
  yield* gatherKin(network, centres, random);
  return scaled(
    { x: centres.x.subarray(0, size), y: centres.y.subarray(0, size) },
    scale,
  );
}
