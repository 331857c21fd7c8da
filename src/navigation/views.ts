import type { ComponentType } from 'react';
import GraphScreen from '../screens/graph/GraphScreen';
import ListScreen from '../screens/library/ListScreen';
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
  { name: 'Graph', icon: 'waypoints', path: 'graph', screen: GraphScreen },
];
