import { RemoteError, type RemoteErrorKind } from '../connector';
import { isShareName, type ShareEntry } from './share';

const ATTRIBUTES_WIDTH = 7;
const SIZE_WIDTH = 8;
/** A row's size and time fit in so many of its last characters. */
const TAIL = 64;

const SIZE_AND_TIME =
  / (\d{1,20}) {2}[A-Z][a-z]{2} ([A-Z][a-z]{2}) ([ \d]\d) (\d\d:\d\d:\d\d) (-?\d{1,11})$/;
const STATUS = /^NT_STATUS_(\w{1,60})|NT_STATUS_(\w{1,60})$/;
const LAST_LINE = /^\t+\d+ blocks of size \d+\. \d+ blocks available$/;

const meanings: [RegExp, RemoteErrorKind][] = [
  [
    /^(NO_SUCH_FILE|OBJECT_(NAME|PATH)_NOT_FOUND|NOT_A_DIRECTORY|BAD_NETWORK_NAME)$/,
    'notFound',
  ],
  [/^(OBJECT_NAME_COLLISION|DIRECTORY_NOT_EMPTY)$/, 'exists'],
  [/^(DISK_FULL|(DISK_)?QUOTA_EXCEEDED)$/, 'full'],
  [
    /^(LOGON_FAILURE|WRONG_PASSWORD|NO_SUCH_USER|PASSWORD_\w+|ACCOUNT_\w+)$/,
    'reconnect',
  ],
  [
    /^(ACCESS_DENIED|SHARING_VIOLATION|OBJECT_(NAME_INVALID|PATH_SYNTAX_BAD)|NAME_TOO_LONG|CANNOT_DELETE|DELETE_PENDING|FILE_(IS_A_DIRECTORY|LOCK_CONFLICT)|MEDIA_WRITE_PROTECTED)$/,
    'refused',
  ],
];

/** What smbclient's complaint means. The status begins its line or else ends it; between them, a quoted name can look like one. */
export function failureIn(lines: string[]): RemoteError {
  const found = lines.map(line => STATUS.exec(line)).find(Boolean);
  const code = found?.[1] ?? found?.[2] ?? '';
  const kind = meanings.find(([pattern]) => pattern.test(code))?.[1];
  const cause = Object.assign(new Error(), { code });
  return new RemoteError(kind ?? 'unreachable', { cause });
}

/** Reads a row, `  %-30s%7.7s %8.0f  %s`, from the right, since a name can look like any other part of it. */
function rowIn(line: string) {
  const tail = SIZE_AND_TIME.exec(line.slice(-TAIL));
  if (!tail || !line.startsWith('  ')) return null;
  const [whole, size, month, day, time, year] = tail;
  const end =
    line.length - whole.length - Math.max(0, SIZE_WIDTH - size.length);
  let nameEnd = end - ATTRIBUTES_WIDTH;
  const attributes = line.slice(nameEnd, end);
  if (nameEnd < 3 || !/^ *[A-Za-z]*$/.test(attributes)) return null;
  while (nameEnd > 2 && line[nameEnd - 1] === ' ') nameEnd--;
  const entry: ShareEntry = {
    name: line.slice(2, nameEnd),
    isFolder: attributes.includes('D'),
    size: Number(size),
    modifiedAt: Date.parse(`${day} ${month} ${year} ${time} UTC`) || null,
  };
  return { entry, isLink: attributes.includes('r') };
}

/**
 * The entries in the answer to `ls`, or a failure unless that answer is whole. Links are left out, since smbclient
 * would follow one to any host, and so are names that could not be asked for safely.
 */
export function entriesIn(lines: string[]): ShareEntry[] {
  const entries: ShareEntry[] = [];
  const others: string[] = [];
  for (const line of lines) {
    const row = rowIn(line);
    if (row && !row.isLink && isShareName(row.entry.name))
      entries.push(row.entry);
    if (!row && line) others.push(line);
  }
  if (others.length === 1 && LAST_LINE.test(lines.at(-1)!)) return entries;
  throw failureIn(others);
}
