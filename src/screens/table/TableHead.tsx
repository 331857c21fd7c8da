import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import type { TableColumn, TableOrder } from '../../store/table';
import { useStyles, type Look } from '../../theme/look';
import { radius, TOUCH } from '../../theme/tokens';
import { type Cells, ROW_INSET, tableColumns } from './columns';
import TitleCell, { type Shift } from './TitleCell';

interface Props {
  order: TableOrder;
  cells: Cells;
  shift: Shift;
  onSort: (column: TableColumn) => void;
}

export default function TableHead({ order, cells, shift, onSort }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const way = order.descending ? 'descending' : 'ascending';
  return (
    <View role="row" style={styles.head}>
      {tableColumns.map(column => {
        const sorted = column === order.column;
        const head = {
          role: 'columnheader' as const,
          'aria-sort': sorted ? way : undefined,
          style: [cells[column], styles.bare],
          children: (
            <Tap
              accessibilityHint={sorted ? t(`views.table.${way}`) : undefined}
              onPress={() => onSort(column)}
              style={[cells[column], styles.button]}
            >
              <Text
                variant="section"
                color={sorted ? 'accent' : 'muted'}
                numberOfLines={1}
              >
                {t(`views.table.${column}`)}
              </Text>
              {sorted && (
                <Icon
                  name={order.descending ? 'arrow-down' : 'arrow-up'}
                  size={15}
                  color="accent"
                />
              )}
            </Tap>
          ),
        };
        return column === 'title' ? (
          <TitleCell key={column} {...head} shift={shift} />
        ) : (
          <View key={column} {...head} />
        );
      })}
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    head: {
      flexDirection: 'row',
      paddingHorizontal: ROW_INSET,
      paddingVertical: 3,
      borderBottomWidth: 1,
      borderColor: colors.line,
    },
    bare: { paddingHorizontal: 0 },
    button: { flexGrow: 1, minHeight: TOUCH - 4, borderRadius: radius.input },
  });
