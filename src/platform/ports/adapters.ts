import type { Gradient, HardwareKeys, PaintFrame } from './shell';

/** Everything that differs between a phone and a browser. Each entry point builds one and hands it to the app. */
export interface Adapters {
  Gradient: Gradient;
  keys: HardwareKeys;
  paintFrame: PaintFrame;
}
