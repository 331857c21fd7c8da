import type { ComponentType } from 'react';
import BoardScreen from '../screens/board/BoardScreen';
import CalendarScreen from '../screens/calendar/CalendarScreen';
import GraphScreen from '../screens/graph/GraphScreen';
import ListScreen from '../screens/library/ListScreen';
import TableScreen from '../screens/table/TableScreen';
import type { Glyph } from '../theme/glyphs';
import type { ViewName } from './routes';

interface LibraryView {
  name: ViewName;
  icon: Glyph;
  path: string;
  screen: ComponentType<never>;
}

/** The Library's tabs, in order. */
export const views: LibraryView[] = [
  { name: 'List', icon: 'list', path: '', screen: ListScreen },
  {
    name: 'Calendar',
    icon: 'calendar',
    path: 'calendar',
    screen: CalendarScreen,
  },
  { name: 'Board', icon: 'square-kanban', path: 'board', screen: BoardScreen },
  { name: 'Table', icon: 'table-2', path: 'table', screen: TableScreen },
  { name: 'Graph', icon: 'waypoints', path: 'graph', screen: GraphScreen },
];
