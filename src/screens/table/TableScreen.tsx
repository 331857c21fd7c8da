import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import ComposeButton from '../../components/ComposeButton';
import LongList from '../../components/LongList';
import NoNotes from '../../components/NoNotes';
import Pending from '../../components/Pending';
import { useNoteMenu } from '../../components/useNoteActions';
import ViewFrame from '../../components/ViewFrame';
import { useFilter } from '../../context/FilterContext';
import { usePreference } from '../../hooks/usePreference';
import { useStorePages } from '../../hooks/useStoreQuery';
import {
  pageTable,
  type TableColumn,
  type TableOrder,
} from '../../store/table';
import { useStyles, type Look } from '../../theme/look';
import { useSize } from '../../theme/size';
import { radius, space, UNDER_COMPOSE } from '../../theme/tokens';
import { layOutColumns, tableColumns } from './columns';
import TableHead from './TableHead';
import TableRow from './TableRow';

const usualOrder: TableOrder = { column: 'updated', descending: true };
const greatestFirst: TableColumn[] = ['created', 'updated', 'words'];

export default function TableScreen() {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const phone = useSize() === 'phone';
  const { filter } = useFilter();
  const noteMenu = useNoteMenu();
  const [order, setOrder, known] = usePreference('table.order', usualOrder);
  const rows = useStorePages(
    ['table', filter, order],
    (ws, after) =>
      pageTable(ws, { ...order, filter, after, limit: after ? 400 : 80 }),
    { enabled: known },
  );

  const { fontScale, width } = useWindowDimensions();
  const { cells, leastWidth } = useMemo(
    () => layOutColumns(fontScale, width),
    [fontScale, width],
  );
  const [scrolled] = useState(() => new Animated.Value(0));
  const [narrow, setNarrow] = useState(phone);
  const shift = narrow ? scrolled : undefined;

  const sortBy = (column: TableColumn) =>
    setOrder({
      column,
      descending:
        column === order.column
          ? !order.descending
          : greatestFirst.includes(column),
    });

  return (
    <ViewFrame
      view="Table"
      menu={tableColumns.map(column => ({
        icon:
          column !== order.column
            ? 'arrow-down-up'
            : order.descending
              ? 'arrow-down'
              : 'arrow-up',
        label: t('views.table.sortBy', { column: t(`views.table.${column}`) }),
        checked: column === order.column,
        run: () => sortBy(column),
      }))}
    >
      {rows.items?.length === 0 ? (
        <NoNotes />
      ) : (
        <Animated.ScrollView
          horizontal
          bounces={false}
          scrollEventThrottle={1}
          onScroll={Animated.event(
            [{ nativeEvent: { contentOffset: { x: scrolled } } }],
            { useNativeDriver: Platform.OS !== 'web' },
          )}
          onLayout={({ nativeEvent }) =>
            setNarrow(nativeEvent.layout.width < leastWidth)
          }
          style={styles.card}
          contentContainerStyle={[styles.sheet, { width: leastWidth }]}
        >
          <View
            role="table"
            aria-label={t('library.view.Table')}
            style={styles.table}
          >
            <TableHead
              order={order}
              cells={cells}
              shift={shift}
              onSort={sortBy}
            />
            {rows.items && (
              <LongList
                key={JSON.stringify([filter, order])}
                role="rowgroup"
                data={rows.items}
                keyExtractor={note => note.id}
                onEndReached={rows.loadMore}
                onEndReachedThreshold={5}
                contentContainerStyle={phone ? styles.clearOfButton : undefined}
                renderItem={({ item }) => (
                  <TableRow
                    note={item}
                    cells={cells}
                    shift={shift}
                    onMenu={noteMenu}
                  />
                )}
              />
            )}
          </View>
        </Animated.ScrollView>
      )}
      {!rows.items && (
        <View style={styles.waiting}>
          <Pending query={rows} />
        </View>
      )}
      <ComposeButton />
    </ViewFrame>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    card: {
      marginHorizontal: space.md,
      marginBottom: space.sm,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    sheet: { flexGrow: 1 },
    table: { flex: 1 },
    clearOfButton: { paddingBottom: UNDER_COMPOSE },
    waiting: { position: 'absolute', inset: 0, top: 56 },
  });
