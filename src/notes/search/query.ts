import { normalizeTag } from '../syntax';
import { searchTokens, SINGLES } from './tokens';

/** Tokens that must follow one another: a quoted phrase, or one typed word such as "follow-up" or "图书馆". */
export interface SearchTerm {
  tokens: string[];
  /** Whether the last token may be the start of a longer one. */
  prefix: boolean;
}

export interface SearchQuery {
  terms: SearchTerm[];
  excluded: SearchTerm[];
  /** In stored form. */
  tags: string[];
  excludedTags: string[];
  /** Names or paths as typed, without a slash at either end. */
  folders: string[];
  excludedFolders: string[];
}

const PART = /(-?)(?:(tag|folder): ?)?(?:"([^"]*)("?)|([^\s"]*))/gi;
const SINGLE = new RegExp(`^[${SINGLES}]$`, 'u');

/** Reads what was typed into a search field. Anything is a valid query, also when it is half typed. */
export function parseQuery(typed: string): SearchQuery {
  const query: SearchQuery = {
    terms: [],
    excluded: [],
    tags: [],
    excludedTags: [],
    folders: [],
    excludedFolders: [],
  };
  // Phone keyboards curl quotes as they are typed.
  for (const part of typed.replace(/[“”„«»＂]/g, '"').matchAll(PART)) {
    const [, minus, field = '', quoted, closingQuote, word] = part;
    const text = quoted ?? word;
    if (field.toLowerCase() === 'tag') {
      const tag = normalizeTag(text);
      if (tag) query[minus ? 'excludedTags' : 'tags'].push(tag);
    } else if (field) {
      const folder = text.trim().split('/').filter(Boolean).join('/');
      if (folder) query[minus ? 'excludedFolders' : 'folders'].push(folder);
    } else {
      const tokens = searchTokens(text);
      if (!tokens.length) continue;
      const prefix = !closingQuote && !SINGLE.test(tokens[tokens.length - 1]);
      query[minus ? 'excluded' : 'terms'].push({ tokens, prefix });
    }
  }
  return query;
}

/** The argument of FTS5's MATCH. Tokens hold no ASCII signs, so nothing typed can be read as syntax. */
export const matchExpression = (
  terms: readonly SearchTerm[],
  operator: 'AND' | 'OR',
) =>
  Array.from(
    new Set(
      terms.map(
        ({ tokens, prefix }) => `"${tokens.join(' ')}"${prefix ? '*' : ''}`,
      ),
    ),
  ).join(` ${operator} `);
