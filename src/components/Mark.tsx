import Svg, { Circle, Path } from 'react-native-svg';
import { useLook } from '../theme/look';
import type { ColorRole } from '../theme/palette';

const knots = [
  [14, 25],
  [24, 21],
  [24, 33],
  [34, 26],
];

interface Props {
  size: number;
  color?: ColorRole;
}

/** Quipu's mark: one cord, with three knotted cords hanging from it. */
export default function Mark({ size, color = 'accent' }: Props) {
  const ink = useLook().colors[color];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M6 9Q24 15 42 9M14 11.5V34M24 12V42M34 11.5V33"
        stroke={ink}
        strokeWidth={3}
        strokeLinecap="round"
        fill="none"
      />
      {knots.map(([x, y]) => (
        <Circle key={`${x} ${y}`} cx={x} cy={y} r={3.8} fill={ink} />
      ))}
    </Svg>
  );
}
