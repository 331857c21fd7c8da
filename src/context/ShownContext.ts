import { createContext, use } from 'react';

export const ShownContext = createContext(true);

/** False inside a screen or pane that is mounted but covered. */
export const useShown = () => use(ShownContext);
