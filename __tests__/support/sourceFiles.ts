import type { SourceFile } from '../../src/platform/ports/files';
import { readAll } from '../../src/platform/ports/fileStreams';
import { eachFile } from '../../src/store/transfer/exportFiles';
import type { WorkspaceStore } from '../../src/store/types';

export type FileTree = Record<string, string | Uint8Array>;

export function sourceFile(
  path: string,
  content: string | Uint8Array,
): SourceFile {
  const bytes = Uint8Array.from(Buffer.from(content));
  return {
    path,
    size: bytes.length,
    modifiedAt: null,
    read: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

/** What a picker gives for a folder with these files. */
export const pickedFolder = (files: FileTree) =>
  Object.entries(files).map(([path, content]) =>
    sourceFile(`Vault/${path}`, content),
  );

/** The text of each file that an export of the workspace holds. */
export async function filesOf(
  ws: WorkspaceStore,
): Promise<Record<string, string>> {
  const files: Record<string, string> = {};
  await eachFile(ws, async ({ path, chunks }) => {
    files[path] = Buffer.from(await readAll(chunks)).toString();
  });
  return files;
}
