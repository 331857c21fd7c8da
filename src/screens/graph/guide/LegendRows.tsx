import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Group } from '../../../graph/legend';
import { toggled } from '../../../utils/toggled';
import { useGraphOptions } from '../useGraphOptions';
import DotRow from './DotRow';

interface Props {
  groups: readonly Group[];
  /** Picked groups show beyond this number too. */
  most: number;
  style?: StyleProp<ViewStyle>;
}

/** Pressing a group shows it alone, or with the others that are picked. */
export default function LegendRows({ groups, most, style }: Props) {
  const { t } = useTranslation();
  const { options, change } = useGraphOptions();
  const { picked, colorBy } = options;
  return groups
    .filter(({ id }, at) => at < most || picked.includes(id))
    .map(({ id, name, tint, nodes }) => {
      const title = name || t(`graph.legend.${colorBy}`);
      return (
        <DotRow
          key={id}
          tint={tint}
          title={title}
          count={nodes.length.toLocaleString()}
          aria-label={`${title}, ${t('common.notes', { count: nodes.length })}`}
          aria-pressed={picked.includes(id)}
          hitSlop={{ top: 6, bottom: 6 }}
          style={style}
          onPress={() => change({ picked: toggled(picked, id) })}
        />
      );
    });
}
