import fc from 'fast-check';
import { findTerms, searchExcerpt } from '../../src/notes/search/highlight';
import { matchExpression, parseQuery } from '../../src/notes/search/query';
import { searchTokens } from '../../src/notes/search/tokens';
import { SEEDED, SIGNS, textOf } from './samples';

test.each([
  ['Crème BRU\u0302LÉE, Straße, Łódź', 'creme brulee strasse lodz'],
  ['C++ or C#, not C or a+b', 'c⁺⁺ or c♯ not c or a b'],
  ['Don’t ﬁle ＡＢ－１２', 'don t file ab 12'],
  ['用Python画图。か\u3099', '用 python 画 图 が'],
  ['ΟΔΌΣ שָׁלוֹם 한국어', 'οδοσ שלום 한국어'],
])('%s is indexed as %s', (text, tokens) => {
  expect(searchTokens(text).join(' ')).toBe(tokens);
});

test('a query has words, phrases, exclusions and filters', () => {
  const query = parseQuery(
    'follow-up “green tea” -milk Tag:#Food -tag:old folder:"My trips/" 图书 "half typ',
  );
  expect(matchExpression(query.terms, 'AND')).toBe(
    '"follow up"* AND "green tea" AND "图 书" AND "half typ"*',
  );
  expect(query).toMatchObject({
    excluded: [{ tokens: ['milk'] }],
    tags: ['food'],
    excludedTags: ['old'],
    folders: ['My trips'],
  });
});

test('nothing typed becomes syntax of the index', () => {
  fc.assert(
    fc.property(textOf([...SIGNS, 'NEAR', 'tag:']), typed => {
      expect(matchExpression(parseQuery(typed).terms, 'OR')).toMatch(
        /^(?:"[^"]+"\*?(?: OR |$))*$/,
      );
    }),
    SEEDED,
  );
});

test('whatever the index finds can be highlighted', () => {
  fc.assert(
    fc.property(
      textOf([...SIGNS, 'C', '++', 'ß', 'e\u0301', 'ตลาด', 'น้ำ', '’', '™']),
      text => {
        for (const token of searchTokens(text)) {
          expect(
            findTerms(text, [{ tokens: [token], prefix: false }]),
          ).not.toEqual([]);
        }
      },
    ),
    SEEDED,
  );
});

test('an excerpt starts near the first match and marks each one as it is written', () => {
  const text = `${'filler '.repeat(50)}the Cafés\nof C++ fans, C too, 去图书馆`;
  const excerpt = searchExcerpt(text, parseQuery('cafe c++ 图书').terms)!;
  expect(excerpt.text).toMatch(/^…filler /);
  expect(
    excerpt.marks.map(({ from, to }) => excerpt.text.slice(from, to)),
  ).toEqual(['Cafés', 'C++', '图书']);
});
