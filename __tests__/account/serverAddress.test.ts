import { serverOrigin } from '../../src/api/serverAddress';

test.each([
  ['notes.example.com', 'https://notes.example.com'],
  [' HTTPS://Notes.Example.com/ ', 'https://notes.example.com'],
  ['https://notes.example.com:443/note/1?x#y', 'https://notes.example.com'],
  ['ｎａｓ．ｅｘａｍｐｌｅ．ｃｏｍ：８４４３', 'https://nas.example.com:8443'],
  ['[2001:db8::1]:8443', 'https://[2001:db8::1]:8443'],
  ['localhost:8080', 'http://localhost:8080'],
])('%s is the server %s', (typed, origin) => {
  expect(serverOrigin(typed)).toBe(origin);
});

test.each([
  ['', 'notAnAddress'],
  ['my server', 'notAnAddress'],
  ['ftp://example.com', 'notAnAddress'],
  ['https://example.com@example.org', 'notAnAddress'],
  ['http://notes.example.com', 'notEncrypted'],
  ['http://localhost.example.com', 'notEncrypted'],
])('"%s" is refused as %s', (typed, reason) => {
  expect(() => serverOrigin(typed)).toThrow(`account.refused.${reason}`);
});
