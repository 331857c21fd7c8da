import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import type { TagCount } from '../../store/tags';
import { useStyles, type Look } from '../../theme/look';
import { radius, space } from '../../theme/tokens';

const DEEPEST_INDENT = 4;

interface Props {
  tag: TagCount;
  /** It stands under its parent, so its last name is enough. */
  nested: boolean;
  first: boolean;
  last: boolean;
  onPress: () => void;
  onMenu: (from: GestureResponderEvent) => void;
}

export default function TagRow({
  tag: { name, noteCount },
  nested,
  first,
  last,
  ...press
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const names = nested ? name.split('/') : [name];
  return (
    <View style={[styles.row, first && styles.first, last && styles.last]}>
      <Row
        {...press}
        icon="hash"
        title={names.at(-1)!}
        trailing={t('common.notes', { count: noteCount })}
        style={[
          styles.name,
          {
            paddingStart: 12 + 20 * Math.min(names.length - 1, DEEPEST_INDENT),
          },
        ]}
      />
      <IconButton
        icon="ellipsis-vertical"
        color="muted"
        label={t('tools.tags.options', { name })}
        onPress={press.onMenu}
      />
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: space.md,
      paddingHorizontal: 6,
      backgroundColor: colors.card,
    },
    first: {
      paddingTop: 6,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      marginBottom: space.md,
      paddingBottom: 6,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    name: { flex: 1, gap: 10, paddingEnd: space.sm },
  });
