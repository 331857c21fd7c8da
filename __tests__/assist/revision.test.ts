import fc from 'fast-check';
import { carriedOver, revisionOf } from '../../src/assist/revision';
import { shield, unshield } from '../../src/assist/shield';
import { splice } from '../../src/notes/splice';
import { wordDifferences } from '../../src/utils/difference';

function revise(
  text: string,
  model: (sent: string) => string,
  keepsLines = true,
) {
  const shielded = shield(text, 'markdown');
  const revision = revisionOf(shielded, model(shielded.text), { keepsLines });
  return { ...revision, result: splice(text, revision.changes) };
}

const NOTE =
  '# teh plan\n\nSee [[teh curve|teh one]], `teh` and **teh** #teh {{1}} \u{f0000} [teh site](https://example.com/teh).\n\n![teh](teh.png)\n\n```js\nteh()\n```\n\n- [ ] teh end ^teh\n';

test('the model sees the words, and no link, code, picture or tag', () => {
  const shielded = shield(NOTE, 'markdown');
  expect(shielded.text.match(/teh/g)).toHaveLength(4);
  expect(unshield(shielded.text, shielded)).toBe(NOTE);
});

test('only the words change', () => {
  const { result, changes } = revise(NOTE, sent =>
    sent.replaceAll('teh', 'the'),
  );
  expect(changes).toHaveLength(4);
  expect(result).toBe(NOTE.replace(/teh(?= plan|\*\*| site| end)/g, 'the'));
});

test('a fence around the answer, its line ends and its outer space are not changes', () => {
  const { changes } = revise(
    '\nOne\ntwo ',
    () => '```markdown\r\nOne\r\ntwo\r\n```\n',
  );
  expect(changes).toEqual([]);
});

test.each([
  ['drops a link', (sent: string) => sent.replace('{{1}}', 'it')],
  ['doubles a link', (sent: string) => `${sent} {{1}}`],
  ['invents a marker', (sent: string) => `${sent} {{7}}`],
  ['drops bold', (sent: string) => sent.replaceAll('**', '')],
  ['drops a bullet', (sent: string) => sent.slice(2)],
  [
    'adds a remote picture',
    (sent: string) => `${sent} ![](https://example.com/a.png)`,
  ],
])(
  'where the model %s, that is withheld and its other changes stand',
  (_name, model) => {
    const text = '- We see [[A]] and **bold** words in teh note here';
    const { result, withheld } = revise(text, sent =>
      model(sent).replace('teh', 'the'),
    );
    expect(result).toBe(text.replace('teh', 'the'));
    expect(withheld).toBeGreaterThan(0);
  },
);

test('quotation marks around the answer are dropped, unless the text had them', () => {
  expect(revise('teh end', () => '"the end"').result).toBe('the end');
  expect(revise('"teh end"', () => '"the end"').result).toBe('"the end"');
});

test('a longer text may bring emphasis of its own', () => {
  const longer = 'One. And *two* more.';
  expect(revise('One.', () => longer, false).result).toBe(longer);
});

test('a shorter text may lose a bullet', () => {
  expect(revise('- one\n- two', () => '- one', false).result).toBe('- one');
});

test('whatever the model says and whichever changes are taken, each link stands once', () => {
  const words = fc.array(
    fc.constantFrom('a', 'cord', 'knot', '\n', '**', '{{1}}', '{{2}}', '{{3}}'),
    { maxLength: 16 },
  );
  fc.assert(
    fc.property(words, fc.nat(), (answer, taken) => {
      const text = 'a [[One]] cord **knot** a\n[[Two]] knot';
      const { changes } = revise(text, () => answer.join(' '));
      const result = splice(
        text,
        changes.filter((_change, index) => (taken >> index) & 1),
      );
      expect(result.match(/\[\[\w+\]\]|\*\*|\{\{/g)!.sort()).toEqual([
        '**',
        '**',
        '[[One]]',
        '[[Two]]',
      ]);
    }),
    { seed: 8, numRuns: 500 },
  );
});

test('changes follow later typing, and give way where it touched them', () => {
  const then = 'teh cat and teh dog and teh end';
  const now = 'Look: teh cat and our dog and teh end, twice';
  const changes = carriedOver(
    wordDifferences(then, then.replaceAll('teh', 'the')),
    then,
    now,
  );
  expect(splice(now, changes)).toBe(
    'Look: the cat and our dog and the end, twice',
  );
});
