import { Platform } from 'react-native';
import * as fs from 'react-native-fs';
import { WEB_FOLDER } from './webFolder';

const FOLDER = `${WEB_FOLDER}/editor`;
const INDEX = 'index.html';

export const EDITOR_PAGE = `${FOLDER}/${INDEX}`;

const shippedFiles = () =>
  Platform.OS === 'android'
    ? {
        folder: 'editor',
        list: fs.readDirAssets,
        read: fs.readFileAssets,
        copy: fs.copyFileAssets,
      }
    : {
        folder: `${fs.MainBundlePath}/editor`,
        list: fs.readDir,
        read: fs.readFile,
        copy: fs.copyFile,
      };

/** Copies the page out of the app, after an install or an update, since iOS lets a WebView read only one folder. */
export async function installEditorPage() {
  const { folder, list, read, copy } = shippedFiles();
  // The index names the other files by their hashes, so it tells versions apart.
  const index = await read(`${folder}/${INDEX}`);
  const installed =
    (await fs.exists(EDITOR_PAGE)) && (await fs.readFile(EDITOR_PAGE));
  if (installed === index) return;

  if (await fs.exists(FOLDER)) await fs.unlink(FOLDER);
  await fs.mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
  for (const { name } of await list(folder)) {
    if (name !== INDEX) await copy(`${folder}/${name}`, `${FOLDER}/${name}`);
  }
  // Last, so that a copy which was cut short is made again.
  await fs.writeFile(EDITOR_PAGE, index);
}
