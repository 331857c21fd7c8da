import { StyleSheet, View } from 'react-native';
import { useStyles, type Look } from '../theme/look';
import { radius } from '../theme/tokens';
import Row, { type RowProps } from './Row';

interface Props extends Omit<RowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch, so that all of it can be pressed. */
export default function SwitchRow({ value, onChange, ...row }: Props) {
  const styles = useStyles(styleSheet);
  return (
    <Row
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      {...row}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    track: {
      width: 48,
      height: 28,
      justifyContent: 'center',
      paddingHorizontal: 5,
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: colors.outline,
      backgroundColor: colors.raised,
    },
    trackOn: {
      alignItems: 'flex-end',
      paddingHorizontal: 2,
      borderColor: colors.accent,
      backgroundColor: colors.accent,
    },
    thumb: {
      width: 14,
      height: 14,
      borderRadius: radius.pill,
      backgroundColor: colors.outline,
    },
    thumbOn: { width: 20, height: 20, backgroundColor: colors.onAccent },
  });
