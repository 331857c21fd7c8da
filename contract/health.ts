import { z } from 'zod';
import { endpoint } from './endpoint';

export const checkHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Tell whether this server and its database are up',
  access: 'anyone',
  reply: z.object({ service: z.literal('quipu') }),
});
