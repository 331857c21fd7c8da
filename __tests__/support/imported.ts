import { importFiles } from '../../src/store/transfer/importFiles';
import { type FileTree, pickedFolder } from './sourceFiles';
import { freshWorkspace } from './store';

/** A workspace that a folder with these notes and attachments was imported into. */
export async function workspaceOf(files: FileTree) {
  const ws = await freshWorkspace();
  await importFiles(ws, pickedFolder(files));
  return ws;
}
