import type { AtlasChange, Place, SavedAtlas } from '../graph/atlas';
import { type Packed, ROWS_A_PAGE, unpack } from './graph';
import { readPreference, writePreference } from './preferences';
import { LIST, list } from './sql';
import type { WorkspaceStore } from './types';

const CLUSTERED_AT = 'graph.clusteredAt';

export async function readPlaces(ws: WorkspaceStore): Promise<SavedAtlas> {
  const places: Place[] = [];
  for (let full = true; full;) {
    const [packed] = await ws.store.batch<[Packed]>([
      [
        `SELECT json_group_array(json_array(node, x, y, pinned, cluster)) AS json
              FROM (SELECT * FROM graph_places WHERE workspace = ? AND node > ? ORDER BY node LIMIT ?)`,
        [ws.key, places[places.length - 1]?.[0] ?? 0, ROWS_A_PAGE],
      ],
    ]);
    const page = unpack<Place>(packed);
    places.push(...page);
    full = page.length === ROWS_A_PAGE;
  }
  return { places, clusteredAt: (await readPreference(ws, CLUSTERED_AT)) ?? 0 };
}

/** A note that has gone keeps its place, for its return from the Trash, until some other note might have taken it. */
export async function savePlaces(
  ws: WorkspaceStore,
  { places, gone, clusteredAt }: AtlasChange,
): Promise<void> {
  if (places.length > 0) {
    await ws.store.transaction(async tx => {
      tx.run(
        `DELETE FROM graph_places WHERE workspace = ? AND node IN ${LIST}`,
        [ws.key, list(gone)],
      );
      for (let from = 0; from < places.length; from += ROWS_A_PAGE) {
        await tx.all(
          `REPLACE INTO graph_places
           SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
          [ws.key, JSON.stringify(places.slice(from, from + ROWS_A_PAGE))],
        );
      }
    });
  }
  if (clusteredAt !== (await readPreference(ws, CLUSTERED_AT))) {
    await writePreference(ws, CLUSTERED_AT, clusteredAt);
  }
}
