import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { TRASH_DAYS } from '../../store/trash';
import type { NoteSummary } from '../../store/types';
import { useStyles, type Look } from '../../theme/look';
import { radius, space } from '../../theme/tokens';

interface Props {
  note: NoteSummary;
  onRestore: () => void;
  onPurge: () => void;
}

export default function TrashedNote({ note, onRestore, onPurge }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const { title, snippet, deletedAt } = note;
  const count = Math.max(0, TRASH_DAYS - moment().diff(deletedAt, 'days'));
  return (
    <View style={styles.card}>
      <Text variant="subheading" numberOfLines={2}>
        {title}
      </Text>
      {snippet ? (
        <Text variant="small" color="muted" numberOfLines={3}>
          {snippet}
        </Text>
      ) : null}
      <View style={styles.foot}>
        <Text variant="caption" color="muted" style={styles.left}>
          {t('library.trash.left', { count })}
        </Text>
        <IconButton
          icon="trash-2"
          color="danger"
          label={t('library.trash.purgeNamed', { title })}
          onPress={onPurge}
        />
        <Button
          compact
          kind="tonal"
          icon="rotate-ccw"
          label={t('library.trash.restore')}
          aria-label={t('library.trash.restoreNamed', { title })}
          onPress={onRestore}
        />
      </View>
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    card: {
      gap: space.xs,
      marginBottom: 10,
      padding: 18,
      paddingBottom: 10,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    foot: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    left: { flex: 1 },
  });
