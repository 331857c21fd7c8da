import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { NEUTRAL } from '../../../graph/legend';
import type { Scene } from '../../../graph/scene/scene';
import { useLook } from '../../../theme/look';
import { tintColor } from '../tints';

interface Props {
  scene: Scene;
  /** The colour behind the map. */
  ground: string;
  lit?: boolean;
}

/** The more links there are, the fainter each, so that they never bury the notes. */
const strength = (links: number) =>
  Math.max(0.22, 0.62 - Math.log10(1 + links / 30) / 5);

function Drawing({ scene, ground, lit }: Props) {
  const { colors } = useLook();
  const { left, top, right, bottom } = scene.projection.frame;
  const [width, height] = [right - left, bottom - top];
  const few = scene.linkCount < 60;
  const lineOf = (tint: number) => ({
    color: lit ? colors.accent : tintColor(colors, tint),
    opacity:
      strength(scene.linkCount) * (lit ? 1.6 : tint === NEUTRAL ? 0.85 : 1),
  });

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
      fill="none"
      style={{ position: 'absolute', left, top }}
    >
      {scene.links.map(({ tint, path }) => (
        <Path
          key={tint}
          d={path}
          stroke={lineOf(tint).color}
          strokeOpacity={lineOf(tint).opacity}
          strokeWidth={few ? 1.5 : 1}
        />
      ))}
      {scene.links.map(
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
      <Path d={scene.loops} stroke={colors.outline} strokeWidth={1.25} />
      {scene.dots.map(({ tint, radius, path }) => (
        <Path
          key={`${tint} ${radius}`}
          d={path}
          stroke={tintColor(colors, tint)}
          strokeWidth={2 * radius}
          strokeLinecap="round"
        />
      ))}
      <Path
        d={scene.hollows}
        fill={ground}
        stroke={colors.outline}
        strokeWidth={1.25}
      />
      <Path d={scene.pins} fill={ground} />
      <Path d={scene.rings} stroke={colors.text} strokeWidth={2} />
    </Svg>
  );
}

export default memo(Drawing);
