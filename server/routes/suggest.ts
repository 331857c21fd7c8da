import { suggestForNote } from '../../contract/suggest';
import { askForSuggestions } from '../services/suggest';
import { route } from './route';

export const suggestRoutes = [
  route(suggestForNote, ({ model, body }) => askForSuggestions(model, body)),
];
