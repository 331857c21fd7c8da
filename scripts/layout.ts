import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { layOut } from '../src/graph/layout/layOut';
import { buildNetwork } from '../src/graph/network';
import { finish } from '../src/utils/work';

const node = z.int().min(0).max(1_000_000);
const graphFile = z
  .object({ n: node, edges: z.array(z.tuple([node, node])) })
  .refine(
    ({ n, edges }) => edges.every(([a, b]) => a < n && b < n),
    'Each edge must join two nodes from 0 to n - 1.',
  );

function readGraph(path?: string) {
  try {
    if (!path) throw new Error('Usage: npm run -s layout -- GRAPH.json');
    const text = readFileSync(resolve(process.env.INIT_CWD ?? '', path));
    return graphFile.parse(JSON.parse(new TextDecoder().decode(text)));
  } catch (error) {
    console.error(
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : (error as Error).message,
    );
    process.exit(2);
  }
}

const { n, edges } = readGraph(process.argv[2]);
const start = performance.now();
const { x, y } = finish(layOut(buildNetwork(n, edges.flat())));
const ms = Math.round((performance.now() - start) * 10) / 10;
console.log(
  JSON.stringify({ ms, positions: Array.from(x, (left, at) => [left, y[at]]) }),
);
