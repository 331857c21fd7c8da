import type { Content, Spot } from '../src/editing/protocol';
import { findAnchor } from '../src/notes/links/anchors';
import { flatten } from '../src/notes/rich/flatten';
import { scanText } from '../src/notes/scan/blocks';
import { findTerms } from '../src/notes/search/highlight';
import { parseQuery } from '../src/notes/search/query';
import type { Span } from '../src/notes/types';

/** Whether a spot belongs at the top of the window, or else in its middle. */
export const alignmentOf = (spot: Spot) =>
  'anchor' in spot || 'heading' in spot ? 'start' : 'center';

/** Where a spot is in a body, as `src/notes` counts. Null if it is not there. */
export function spanOfSpot(content: Content, spot: Spot): Span | null {
  const { body, scan } =
    content.format === 'rich'
      ? flatten(content.body)
      : { body: content.body, scan: scanText(content.body, content.format) };
  if ('from' in spot) return spot.to <= body.length ? spot : null;
  if ('heading' in spot) return scan.headings[spot.heading] ?? null;
  if ('text' in spot) {
    const { terms } = parseQuery(spot.text);
    return findTerms(body, terms, (spot.occurrence ?? 0) + 1).at(-1) ?? null;
  }
  const section = findAnchor({ body, ...scan }, spot.anchor);
  return scan.headings.find(({ from }) => from === section?.from) ?? section;
}
