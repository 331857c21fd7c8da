import { runCommand } from './command';
import { realOutside } from './services/services';
import { readSettings } from './settings/settings';
import { startServer } from './start';

runCommand(async () => {
  const settings = readSettings(process.env);
  const server = await startServer(settings, realOutside(settings));
  // Heard only once, so that a second signal ends the process without waiting.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => runCommand(server.close));
  }
});
