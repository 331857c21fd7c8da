// Paths are relative to the workspace, with `/` between names and none at either end. The root is ''.

export const fileNameOf = (path: string) =>
  path.slice(path.lastIndexOf('/') + 1);

export const folderOf = (path: string) =>
  path.slice(0, Math.max(0, path.lastIndexOf('/')));

export const joinPath = (folder: string, name: string) =>
  folder ? `${folder}/${name}` : name;

/** The last extension with its dot, as written, or ''. */
export function extensionOf(path: string): string {
  const dot = path.lastIndexOf('.');
  return dot > path.lastIndexOf('/') + 1 ? path.slice(dot) : '';
}

/** Where `relative` leads from `folder`, or null if it leaves the workspace. A leading `/` starts at the root. */
export function resolvePath(folder: string, relative: string): string | null {
  const names = folder && !relative.startsWith('/') ? folder.split('/') : [];
  for (const name of relative.split('/')) {
    if (name === '..') {
      if (names.pop() === undefined) return null;
    } else if (name && name !== '.') {
      names.push(name);
    }
  }
  return names.join('/');
}

export function relativePath(folder: string, path: string): string {
  const from = folder ? folder.split('/') : [];
  const to = path.split('/');
  let shared = 0;
  while (shared < to.length - 1 && from[shared] === to[shared]) shared++;
  return '../'.repeat(from.length - shared) + to.slice(shared).join('/');
}

/** A path as the address of a Markdown link or a `src`. Letters of all scripts stay readable. */
export const encodePath = (path: string) =>
  path.replace(/[\s"#%&'():<>?[\\\]`|]/g, sign =>
    sign < '\x7f'
      ? `%${sign.charCodeAt(0).toString(16).toUpperCase().padStart(2, '0')}`
      : encodeURIComponent(sign),
  );

/** Undoes percent-encoding. A `%` that begins no valid sequence, as in "100% wool", is itself. */
export const decodePath = (address: string) =>
  address.replace(/(?:%[\da-f]{2}){1,2000}/gi, run => {
    try {
      return decodeURIComponent(run);
    } catch {
      return run;
    }
  });

/** Whether an address has a scheme or a host, and so is not in the workspace. */
export const isExternal = (address: string) =>
  /^(?:[a-z][a-z\d+.-]*:|\/\/|www\.)/i.test(address);
