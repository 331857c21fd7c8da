import { administer } from '../../dev/serverDatabase';
import { findChromium } from './chromium';

async function check() {
  findChromium();
  await administer('SELECT 1');
}

check().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
