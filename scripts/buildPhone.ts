// Builds what the phones run: the editor page, and a Metro bundle for each platform, compiled by Hermes.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

const compilers: Record<string, string | undefined> = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};
const compiler = compilers[`${process.platform} ${process.arch}`];

const run = (program: string, line: string) =>
  execFileSync(program, line.split(' '), { stdio: 'inherit' });

run(
  process.execPath,
  'node_modules/vite/bin/vite.js build --config editor/vite.config.mts --logLevel warn',
);

for (const platform of ['android', 'ios']) {
  const folder = `dist/phone/${platform}`;
  const bundle = `${folder}/index.${platform}.bundle`;
  mkdirSync(folder, { recursive: true });
  run(
    process.execPath,
    `node_modules/react-native/cli.js bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundle} --assets-dest ${folder}`,
  );
  if (compiler) {
    run(
      `node_modules/hermes-compiler/hermesc/${compiler}`,
      `-O -w -emit-binary -out ${folder}/index.${platform}.hbc ${bundle}`,
    );
  } else {
    console.warn(
      `${bundle} was not compiled: Hermes has no compiler for this computer.`,
    );
  }
}
