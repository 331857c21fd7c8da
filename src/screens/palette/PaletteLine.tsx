import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Marked from '../../components/Marked';
import ShortcutHint, { useKeyNames } from '../../components/ShortcutHint';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { useStyles, type Look } from '../../theme/look';
import { useCramped } from '../../theme/size';
import { space } from '../../theme/tokens';
import { spoken } from '../../utils/spoken';
import type { PaletteRow } from './usePaletteRows';

/** Only plain values, so that a line which reads the same is not drawn again. */
interface Props extends Pick<
  PaletteRow,
  'icon' | 'label' | 'detail' | 'shortcut'
> {
  /** The indexes of the matched characters, joined by commas. */
  matched: string;
  index: number;
  height: number;
  active: boolean;
  onTake: (index: number) => void;
}

function PaletteLine({
  icon = 'command',
  label,
  detail,
  shortcut,
  matched,
  index,
  height,
  active,
  onTake,
}: Props) {
  const styles = useStyles(styleSheet);
  const keyNames = useKeyNames();
  const roomy = !useCramped();
  const ink = active ? 'onTonal' : 'text';
  const faint = active ? 'onTonal' : 'muted';
  const ranges = (matched ? matched.split(',') : []).map(at => ({
    from: Number(at),
    to: Number(at) + 1,
  }));
  return (
    <Tap
      keepsFocus
      id={`palette-${index}`}
      role="option"
      aria-label={spoken(label, detail, keyNames(shortcut))}
      aria-selected={active}
      tabIndex={active ? 0 : -1}
      onPress={() => onTake(index)}
      style={[styles.line, { height }, active && styles.active]}
    >
      <Icon name={icon} size={18} color={ink} />
      <Marked
        bold
        text={label}
        ranges={ranges}
        color={ink}
        numberOfLines={1}
        style={styles.label}
      />
      {detail && roomy ? (
        <Text
          variant="caption"
          color={faint}
          numberOfLines={1}
          style={styles.detail}
        >
          {detail}
        </Text>
      ) : null}
      {shortcut && roomy && <ShortcutHint shortcut={shortcut} color={faint} />}
    </Tap>
  );
}

export default memo(PaletteLine);

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      paddingHorizontal: space.md,
      borderRadius: 14,
    },
    active: { backgroundColor: colors.tonal },
    label: { flex: 1 },
    detail: { maxWidth: '35%' },
  });
