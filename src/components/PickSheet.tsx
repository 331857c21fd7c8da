import { StyleSheet } from 'react-native';
import { useSize } from '../theme/size';
import { space } from '../theme/tokens';
import { spoken } from '../utils/spoken';
import LongList from './LongList';
import Row, { type RowProps } from './Row';
import SearchBar from './SearchBar';
import Sheet from './Sheet';
import Text from './Text';

export interface PickOption extends Omit<RowProps, 'onPress'> {
  trailing?: string;
  pick: () => void;
}

interface Props {
  title: string;
  searchLabel: string;
  typed: string;
  onType: (text: string) => void;
  options: readonly PickOption[];
  /** Shown when there is no option. */
  hint: string;
  onClose: () => void;
}

/** A sheet in which one option is picked from a list that narrows as you type. Enter takes the first. */
export default function PickSheet({
  title,
  searchLabel,
  typed,
  onType,
  options,
  hint,
  onClose,
}: Props) {
  const take = (option: PickOption) => {
    onClose();
    option.pick();
  };
  return (
    <Sheet visible scroll={false} width={440} title={title} onClose={onClose}>
      <SearchBar
        autoFocus={useSize() === 'desktop'}
        label={searchLabel}
        value={typed}
        onChangeText={onType}
        onSubmitEditing={() => typed.trim() && options[0] && take(options[0])}
      />
      <LongList
        data={options}
        ListEmptyComponent={
          <Text color="muted" style={styles.hint}>
            {hint}
          </Text>
        }
        renderItem={({ item }) => {
          const { pick, ...row } = item;
          return (
            <Row
              aria-label={spoken(row.title, row.detail, row.trailing)}
              {...row}
              onPress={() => take(item)}
            />
          );
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { padding: space.lg, textAlign: 'center' },
});
