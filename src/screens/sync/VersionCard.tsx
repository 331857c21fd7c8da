import { useTranslation } from 'react-i18next';
import {
  Text as Span,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Passages from '../../components/Passages';
import Text from '../../components/Text';
import { clockTime, nearDay } from '../../locales/dates';
import type { Note } from '../../store/types';
import { useStyles, type Look } from '../../theme/look';
import { radius, space } from '../../theme/tokens';
import type { Difference } from '../../utils/difference';

const PAGE = 3000;

interface Props {
  side: 'note' | 'copy';
  note: Note;
  text: string;
  /** What would turn `text` into the other version. */
  changes: readonly Difference[];
  onKeep: () => void;
  onOpen: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One version of a note, with what the other lacks picked out. */
export default function VersionCard({
  side,
  note,
  text,
  changes,
  onKeep,
  onOpen,
  style,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const { title, updatedAt } = note;
  return (
    <View role="group" aria-label={title} style={[styles.card, style]}>
      <View style={styles.head}>
        <View style={styles.names}>
          <Text variant="subheading" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {t('sync.conflict.edited', {
              side: t(`sync.conflict.${side}`),
              day: nearDay(updatedAt),
              time: clockTime(updatedAt),
            })}
          </Text>
        </View>
        <IconButton
          icon="arrow-up-right"
          color="muted"
          label={t('sync.conflict.open', { title })}
          onPress={onOpen}
        />
      </View>
      <View style={styles.text}>
        <Passages
          before={text}
          changes={changes}
          page={PAGE}
          draw={pieces => (
            <Text selectable>
              {pieces.map(piece =>
                typeof piece === 'string'
                  ? piece
                  : piece.removed && (
                      <Span key={piece.index} style={styles.own}>
                        {piece.removed}
                      </Span>
                    ),
              )}
            </Text>
          )}
        />
      </View>
      <Button
        kind="tonal"
        icon="check"
        label={t('sync.conflict.keep')}
        aria-label={t('sync.conflict.keepNamed', { title })}
        onPress={onKeep}
      />
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    card: {
      gap: 12,
      padding: space.md,
      borderRadius: radius.card,
      backgroundColor: colors.page,
    },
    head: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingBottom: 12,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.line,
    },
    names: { flex: 1 },
    text: { flexGrow: 1, gap: space.xs, paddingBottom: space.xs },
    own: {
      borderRadius: 4,
      backgroundColor: colors.warningFill,
      color: colors.onWarningFill,
    },
  });
