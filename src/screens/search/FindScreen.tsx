import { FilterProvider } from '../../context/FilterContext';
import type { RouteProps } from '../../navigation/routes';
import Finder from './Finder';

export default function FindScreen({ route }: RouteProps<'Search'>) {
  // A search has a filter of its own, so that one left on in the Library hides no result.
  return (
    <FilterProvider>
      <Finder asked={route.params?.query} />
    </FilterProvider>
  );
}
