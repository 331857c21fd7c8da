import { test } from 'node:test';
import { expect } from 'expect';
import fc from 'fast-check';
import { RemoteError } from '../../server/connectors/connector';
import { entriesIn, failureIn } from '../../server/connectors/smb/output';
import { isShareName } from '../../server/connectors/smb/share';

const END = [
  '',
  '\t\t263174212 blocks of size 1024. 212403596 blocks available',
];
const options = { seed: 445, numRuns: 3000 };

const piece = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 4 }),
  fc.constantFrom(
    ...[
      ' ',
      '      ',
      'D',
      'DH',
      'r',
      '0',
      '12345678',
      '.',
      '.md',
      'NT_STATUS_ACCESS_DENIED',
    ],
    ...[
      '  Fri Jan  8 14:51:55 2027',
      '1 blocks of size 1. 1 blocks available',
      'Current directory is ',
    ],
  ),
);
const jumble = fc
  .array(piece, { minLength: 1, maxLength: 8 })
  .map(pieces => pieces.join(''));
const row = fc.record({
  name: jumble.filter(name => isShareName(name) && !name.endsWith(' ')),
  attributes: fc.constantFrom('', 'N', 'A', 'AH', 'D', 'DHS', 'DAHSRnc'),
  size: fc.oneof(fc.nat(999), fc.maxSafeNat()),
  seconds: fc.integer({ min: 1, max: 2 ** 32 }),
});

/** As smbclient prints it, which pads the name by bytes. */
function printed({ name = '', attributes = '', size = 0, seconds = 1 }) {
  const [weekday, day, month, year, time] = new Date(seconds * 1000)
    .toUTCString()
    .split(/,? /);
  const padding = ' '.repeat(Math.max(0, 30 - Buffer.byteLength(name)));
  const when = `${weekday} ${month} ${String(+day).padStart(2)} ${time} ${year}`;
  return `  ${name}${padding}${attributes.padStart(7)} ${String(size).padStart(8)}  ${when}`;
}

test('a name is read back whatever part of the output it imitates', () => {
  fc.assert(
    fc.property(fc.array(row), rows => {
      expect(entriesIn([...rows.map(printed), ...END])).toEqual(
        rows.map(({ name, attributes, size, seconds }) => ({
          name,
          size,
          isFolder: attributes.includes('D'),
          modifiedAt: seconds * 1000,
        })),
      );
    }),
    options,
  );
});

test('a listing that is cut anywhere, or has a complaint in it, is no listing', () => {
  fc.assert(
    fc.property(fc.array(row), fc.nat(), (rows, at) => {
      const lines = [...rows.map(printed), ...END];
      const whole = lines.join('\n');
      expect(() =>
        entriesIn(whole.slice(0, at % whole.length).split('\n')),
      ).toThrow(RemoteError);
      lines.splice(
        at % (lines.length + 1),
        0,
        'NT_STATUS_ACCESS_DENIED listing \\d\\*',
      );
      expect(() => entriesIn(lines)).toThrow('refused');
    }),
    options,
  );
});

test('a damaged row gives a failure or a safe name, and nothing else', () => {
  fc.assert(
    fc.property(row, jumble, fc.nat(90), fc.nat(9), (sound, junk, at, cut) => {
      const line = printed(sound);
      try {
        for (const { name, size } of entriesIn([
          line.slice(0, at) + junk + line.slice(at + cut),
          ...END,
        ])) {
          expect(isShareName(name) && size >= 0).toBe(true);
        }
      } catch (error) {
        expect(error).toBeInstanceOf(RemoteError);
      }
    }),
    options,
  );
});

test('links, dots and names that could not be asked for are left out', () => {
  const unfit = ['.', '..', 'a"b', 'a*', 'a\\b', 'a\rb'].map(name =>
    printed({ name }),
  );
  expect(
    entriesIn([...unfit, printed({ name: 'link', attributes: 'Dr' }), ...END]),
  ).toEqual([]);
});

test('a complaint is read by its own status, and one without any is never "not found"', () => {
  for (const [line, code] of [
    [
      'NT_STATUS_ACCESS_DENIED opening remote file \\NT_STATUS_NO_SUCH_FILE',
      'refused',
    ],
    ['NT_STATUS_SHARING_VIOLATION renaming files \\a -> \\b ', 'refused'],
    ['do_list: [\\d\\*] NT_STATUS_CONNECTION_DISCONNECTED', 'unreachable'],
    [
      'do_list: [\\a] NT_STATUS_NO_SUCH_FILE\\*] NT_STATUS_IO_TIMEOUT',
      'unreachable',
    ],
    [
      'Failed to open \\NT_STATUS_NO_SUCH_FILE: NT_STATUS_CONNECTION_DISCONNECTED',
      'unreachable',
    ],
    ['cli_push returned NT_STATUS_DISK_FULL', 'full'],
    ['transfer-1 does not exist', 'unreachable'],
  ]) {
    expect([line, failureIn([line]).code]).toEqual([line, code]);
  }
});
