import type { Files, SourceFile } from '../ports/files';
import { unreadable } from '../ports/fileStreams';

export const sourceOf = (
  file: File,
  path = file.webkitRelativePath || file.name,
): SourceFile => ({
  path,
  // The browser asks the disk for each of these, which would freeze the page if done for a whole folder at once.
  get size() {
    return file.size;
  },
  get modifiedAt() {
    return file.lastModified;
  },
  async read(offset, length) {
    const whole = offset === 0 && length >= file.size;
    const part = whole ? file : file.slice(offset, offset + length);
    return new Uint8Array(await part.arrayBuffer());
  },
});

export function pickFromDisk(
  settings: Partial<
    Pick<
      HTMLInputElement,
      'multiple' | 'webkitdirectory' | 'accept' | 'capture'
    >
  >,
): Promise<SourceFile[] | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...settings,
  });
  // Safari sends no event to an input that is outside the document.
  document.body.append(input);
  return new Promise<SourceFile[] | null>(resolve => {
    input.onchange = () =>
      resolve(Array.from(input.files ?? [], file => sourceOf(file)));
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

async function filesUnder(entry: FileSystemEntry): Promise<SourceFile[]> {
  const path = entry.fullPath.slice(1);
  try {
    if (entry.isFile) {
      const file = await new Promise<File>((resolve, reject) =>
        (entry as FileSystemFileEntry).file(resolve, reject),
      );
      return [sourceOf(file, path)];
    }
    const reader = (entry as FileSystemDirectoryEntry).createReader();
    const found: SourceFile[][] = [];
    for (;;) {
      const entries = await new Promise<FileSystemEntry[]>((resolve, reject) =>
        reader.readEntries(resolve, reject),
      );
      if (entries.length === 0) return found.flat();
      const shown = entries.filter(
        child => child.isFile || !child.name.startsWith('.'),
      );
      found.push((await Promise.all(shown.map(filesUnder))).flat());
    }
  } catch (error) {
    return [unreadable(path, error)];
  }
}

export const watchDrops: NonNullable<Files['watchDrops']> = listener => {
  const stop = new AbortController();
  function on(
    name: 'dragover' | 'dragleave' | 'drop',
    handle: (data: DataTransfer) => void,
  ) {
    const handleFiles = (event: DragEvent) => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      handle(event.dataTransfer);
    };
    window.addEventListener(name, handleFiles, { signal: stop.signal });
  }

  on('dragover', () => listener.onHover(true));
  on('dragleave', () => listener.onHover(false));
  on('drop', data => {
    const dropped = Array.from(data.items, async item => {
      const entry = item.webkitGetAsEntry();
      if (entry?.isDirectory) return filesUnder(entry);
      const file = item.getAsFile();
      return file ? [sourceOf(file)] : [];
    });
    listener.onHover(false);
    listener.onDrop(Promise.all(dropped).then(lists => lists.flat()));
  });
  return () => stop.abort();
};
