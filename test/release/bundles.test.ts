// Runs after `npm run build`.
import { test } from 'node:test';
import { expect } from 'expect';
import { standInTraces } from '../support/standInTraces';

for (const build of ['web', 'server', 'phone/android', 'phone/ios']) {
  test(`no stand-in or test login is in dist/${build}`, () => {
    expect(standInTraces(`dist/${build}`)).toEqual([]);
  });
}
