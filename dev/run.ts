import { devSite } from './site';

async function main() {
  const { createServer } = await import('vite');
  const site = await createServer(devSite(Number(process.env.PORT ?? 5173)));
  await site.listen();
  console.log(`Quipu is at ${site.resolvedUrls?.local[0]}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
