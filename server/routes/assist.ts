import { continueChat, runAction } from '../../contract/assist';
import { answerChat, performAction } from '../services/assist';
import { route } from './route';

export const assistRoutes = [
  route(runAction, ({ model, body }) => performAction(model, body)),
  route(continueChat, ({ model, body }) => answerChat(model, body)),
];
