import { TreeFragment, type Tree } from '@lezer/common';
import { GFM, parser } from '@lezer/markdown';
import fc from 'fast-check';
import { SectionParser } from '../../editor/markdown/sectionParser';

const markdown = parser.configure(GFM);
const inSections = new SectionParser(markdown, 60);

const piece = fc.constantFrom(
  ...[
    '\n',
    '\n\n',
    '\n\n',
    '\n\n',
    '```',
    '# ',
    '- ',
    '1. ',
    '> ',
    '    ',
    '  ',
    '---',
    '*',
  ],
  ...['<!--', '-->', '| a |\n|---|\n', 'some plain words', 'a few more words'],
);

function nodesOf(tree: Tree) {
  const nodes: string[] = [];
  tree.iterate({
    enter: ({ name, from, to }) => void nodes.push(`${name} ${from} ${to}`),
  });
  return nodes;
}

test('a note parsed in sections has the syntax of the whole, after any edits', () => {
  const edit = fc.record({
    place: fc.nat(),
    removed: fc.nat(6),
    insert: piece,
  });
  const note = fc.array(piece, { minLength: 200, maxLength: 300 });
  fc.assert(
    fc.property(note, fc.array(edit), (pieces, edits) => {
      let text = pieces.join('');
      let tree = inSections.parse(text);
      for (const { place, removed, insert } of edits) {
        const from = place % (text.length - removed);
        const change = {
          fromA: from,
          toA: from + removed,
          fromB: from,
          toB: from + insert.length,
        };
        text = text.slice(0, from) + insert + text.slice(change.toA);
        tree = inSections.parse(
          text,
          TreeFragment.applyChanges(TreeFragment.addTree(tree), [change]),
        );
      }
      expect(nodesOf(tree)).toEqual(nodesOf(markdown.parse(text)));
    }),
    { seed: 7, numRuns: 500 },
  );
});
