import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { NEUTRAL } from '../../../graph/legend';
import type { Picture } from '../../../graph/scene/scene';
import { useLook } from '../../../theme/look';
import { tintColor } from '../tints';

interface Props {
  picture: Picture;
  /** The colour behind the map. */
  ground: string;
  lit?: boolean;
  /** A path of faint links, under the rest. */
  trail?: string;
}

/** The more links there are, the fainter each, so that they never bury the notes. */
const strength = (links: number) =>
  Math.max(0.22, 0.62 - Math.log10(1 + links / 30) / 5);

function Drawing({ picture, ground, lit, trail }: Props) {
  const { colors } = useLook();
  const { left, top, right, bottom } = picture.frame;
  const { links, linkCount, loops, dots, hollows, pins, rings } = picture;
  const [width, height] = [right - left, bottom - top];
  const few = linkCount < 60;
  const lineOf = (tint: number) => ({
    color: lit ? colors.accent : tintColor(colors, tint),
    opacity: strength(linkCount) * (lit ? 1.6 : tint === NEUTRAL ? 0.85 : 1),
  });

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
      fill="none"
      style={{ position: 'absolute', left, top }}
    >
      {trail ? (
        <Path d={trail} stroke={colors.outline} strokeOpacity={0.4} />
      ) : null}
      {links.map(({ tint, path }) => (
        <Path
          key={tint}
          d={path}
          stroke={lineOf(tint).color}
          strokeOpacity={lineOf(tint).opacity}
          strokeWidth={few ? 1.5 : 1}
        />
      ))}
      {links.map(
        ({ tint, arrows }) =>
          arrows !== '' && (
            <Path
              key={tint}
              d={arrows}
              fill={lineOf(tint).color}
              fillOpacity={lit ? 1 : 0.75}
            />
          ),
      )}
      {loops !== '' && (
        <Path d={loops} stroke={colors.outline} strokeWidth={1.25} />
      )}
      {dots.map(({ tint, radius, path }) => (
        <Path
          key={`${tint} ${radius}`}
          d={path}
          stroke={tintColor(colors, tint)}
          strokeWidth={2 * radius}
          strokeLinecap="round"
        />
      ))}
      {hollows !== '' && (
        <Path
          d={hollows}
          fill={ground}
          stroke={colors.outline}
          strokeWidth={1.25}
        />
      )}
      {pins !== '' && <Path d={pins} fill={ground} />}
      {rings !== '' && <Path d={rings} stroke={colors.text} strokeWidth={2} />}
    </Svg>
  );
}

export default memo(Drawing);
