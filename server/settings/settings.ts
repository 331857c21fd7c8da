import type { z } from 'zod';
import { billingSettings } from './billing';
import { coreSettings } from './core';
import { mediaSettings } from './media';
import { modelSettings } from './model';
import { readEnvironment, type Environment } from './read';
import { remoteSettings } from './remotes';

const allSettings = coreSettings
  .and(modelSettings)
  .and(billingSettings)
  .and(remoteSettings)
  .and(mediaSettings);

export type ServerSettings = z.infer<typeof allSettings>;

export const readSettings = (env: Environment): ServerSettings =>
  readEnvironment(allSettings, env);
