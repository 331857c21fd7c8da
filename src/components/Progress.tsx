import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLook, useStyles, type Look } from '../theme/look';
import { useCramped } from '../theme/size';
import { radius, space } from '../theme/tokens';
import AccentFill from './AccentFill';
import Button from './Button';
import Text from './Text';

interface Props {
  label: string;
  /** From 0 to 1. Without it a spinner shows. */
  value?: number;
  onCancel?: () => void;
}

export default function Progress({ label, value, onCancel }: Props) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const styles = useStyles(styleSheet);
  const cramped = useCramped();
  const percent = Math.round(Math.min(1, value || 0) * 100);
  return (
    <View style={cramped ? styles.stacked : styles.progress}>
      {value === undefined && (
        <ActivityIndicator aria-label={label} color={colors.accent} />
      )}
      <View style={cramped ? styles.stacked : styles.body}>
        <Text variant="small" color="muted" numberOfLines={2}>
          {label}
        </Text>
        {value !== undefined && (
          <View
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.track, { width: `${percent}%` }]}>
              <AccentFill />
            </View>
          </View>
        )}
      </View>
      {onCancel && (
        <Button kind="text" label={t('common.cancel')} onPress={onCancel} />
      )}
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    progress: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    stacked: { gap: space.sm },
    body: { flex: 1, gap: space.sm },
    track: {
      height: 6,
      overflow: 'hidden',
      borderRadius: radius.pill,
      backgroundColor: colors.line,
    },
  });
