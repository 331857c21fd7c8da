import type { Gradient as Port } from '../ports/shell';

export const Gradient: Port = ({ from, to }) => (
  <div
    style={{
      position: 'absolute',
      inset: 0,
      background: `${from} linear-gradient(135deg, ${from}, ${to})`,
    }}
  />
);
