import type { ViewStyle } from 'react-native';
import type { TableColumn } from '../../store/table';

const cell = (
  flexBasis: number,
  flexGrow = 0,
  justifyContent: ViewStyle['justifyContent'] = 'flex-start',
) =>
  ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent,
    gap: 5,
    flexBasis,
    flexGrow,
    minWidth: 0,
    paddingHorizontal: 10,
  }) satisfies ViewStyle;

/** The place of each column's cells, in the header and in every row. */
export const cells = {
  title: cell(170, 4),
  folder: cell(140, 1),
  tags: cell(210, 1.5),
  created: cell(116),
  updated: cell(116),
  words: cell(88, 0, 'flex-end'),
} satisfies Record<TableColumn, ViewStyle>;

export const tableColumns = Object.keys(cells) as TableColumn[];

export const ROW_INSET = 6;

/** A narrower window scrolls sideways. */
export const LEAST_WIDTH = Object.values(cells).reduce(
  (sum, { flexBasis }) => sum + flexBasis,
  2 * ROW_INSET,
);
