import type { z } from 'zod';
import { billingSettings } from './billing';
import { coreSettings } from './core';
import { modelSettings } from './model';
import { readEnvironment, type Environment } from './read';

const allSettings = coreSettings.and(modelSettings).and(billingSettings);

export type ServerSettings = z.infer<typeof allSettings>;

export const readSettings = (env: Environment): ServerSettings =>
  readEnvironment(allSettings, env);
