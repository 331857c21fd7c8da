import { StyleSheet, type ViewStyle } from 'react-native';
import type { TableColumn } from '../../store/table';

/** Each column's least width at the usual text size, and its share of any more room. */
const SIZES: Record<TableColumn, [least: number, share: number]> = {
  title: [155, 4],
  folder: [96, 1.5],
  tags: [124, 2.2],
  created: [118, 0],
  updated: [118, 0],
  words: [84, 0],
};

export const tableColumns = Object.keys(SIZES) as TableColumn[];

export const ROW_INSET = 6;

/** The place of each column's cells, in the header and in every row. */
export type Cells = Record<TableColumn, ViewStyle>;

/** A window narrower than `leastWidth` scrolls sideways. */
export function layOutColumns(fontScale: number, windowWidth: number) {
  const cells = {} as Cells;
  let leastWidth = 2 * ROW_INSET;
  for (const column of tableColumns) {
    const [least, flexGrow] = SIZES[column];
    // The titles stay while the rest scrolls, and must leave it room.
    const most = column === 'title' ? windowWidth / 2 : Infinity;
    const flexBasis = Math.min(least * fontScale, most);
    leastWidth += flexBasis;
    cells[column] = {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: column === 'words' ? 'flex-end' : 'flex-start',
      gap: 5,
      flexBasis,
      flexGrow,
      minWidth: 0,
      paddingHorizontal: 10,
    };
  }
  return { cells: StyleSheet.create(cells), leastWidth };
}
