import { useTranslation } from 'react-i18next';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import CardSlice from '../../components/CardSlice';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import type { TagCount } from '../../store/tags';
import { space } from '../../theme/tokens';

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
  const names = nested ? name.split('/') : [name];
  return (
    <CardSlice first={first} last={last}>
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
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, gap: 10, paddingEnd: space.sm },
});
