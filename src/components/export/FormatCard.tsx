import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AccentFill from '../AccentFill';
import Icon from '../Icon';
import Tap from '../Tap';
import Text from '../Text';
import type { Glyph } from '../../theme/glyphs';
import { useStyles, type Look } from '../../theme/look';
import { radius, space } from '../../theme/tokens';
import { spoken } from '../../utils/spoken';
import type { ExportFormat } from './outputs';

const ICONS: Record<ExportFormat, Glyph> = {
  pdf: 'printer',
  docx: 'file-text',
  html: 'globe',
};

interface Props {
  format: ExportFormat;
  /** A row of its own, where three cards have no room side by side. */
  wide: boolean;
  disabled: boolean;
  onPress: () => void;
}

export default function FormatCard({ format, wide, ...tap }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const name = t(`export.formats.${format}.name`);
  return (
    <Tap
      {...tap}
      aria-label={spoken(name, t(`export.formats.${format}.use`))}
      style={[styles.card, wide ? styles.wide : styles.narrow]}
    >
      <View style={styles.badge}>
        <AccentFill />
        <Icon name={ICONS[format]} size={20} color="onAccent" />
      </View>
      <View style={wide && styles.narrow}>
        <Text variant="subheading" color="onTonal">
          {name}
        </Text>
        <Text variant="caption" color="onTonal">
          {t(`export.formats.${format}.use`)}
        </Text>
      </View>
    </Tap>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    card: {
      gap: 12,
      padding: 14,
      borderRadius: radius.card,
      backgroundColor: colors.tonal,
    },
    narrow: { flex: 1 },
    wide: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: space.sm,
    },
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 40,
      height: 40,
      overflow: 'hidden',
      borderRadius: radius.input,
      backgroundColor: colors.accent,
    },
  });
