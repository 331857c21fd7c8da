import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../context/AdaptersContext';
import { useLook, useStyles, type Look } from '../theme/look';
import { scalable } from '../theme/scalable';
import { fonts, radius, space } from '../theme/tokens';
import IconButton from './IconButton';
import Text from './Text';

interface Props {
  label: string;
  /** `YYYY-MM-DD`, in no time zone. */
  day: string | null;
  onChange: (day: string | null) => void;
}

export default function DateField({ label, day, onChange }: Props) {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const { colors, dark } = useLook();
  const styles = useStyles(styleSheet);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="section" color="muted" style={styles.label}>
        {label}
      </Text>
      <View style={styles.box}>
        <View style={styles.picker}>
          <DatePicker
            day={day}
            label={label}
            caption={day ? moment(day).format('LL') : t('editor.date.choose')}
            font={{
              color: day ? colors.text : colors.muted,
              fontFamily: fonts.sans,
              ...scalable({ fontSize: 16 }),
            }}
            accent={colors.accent}
            dark={dark}
            onChange={onChange}
          />
        </View>
        {day !== null && (
          <IconButton
            icon="x"
            color="muted"
            label={t('editor.date.clear', { label })}
            onPress={() => onChange(null)}
            style={styles.clear}
          />
        )}
      </View>
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    field: { gap: 6 },
    label: { marginHorizontal: 2 },
    box: {
      flexDirection: 'row',
      paddingHorizontal: space.md,
      paddingVertical: 1,
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    picker: { flex: 1 },
    clear: { height: 48, marginEnd: -12 },
  });
