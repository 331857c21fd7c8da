export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  noteBytes: 10 * MEGABYTE,
  headerBytes: 256 * 1024,
  /** Of folders, lists and blocks. */
  nesting: 100,
  attachmentBytes: 100 * MEGABYTE,
  importFiles: 200_000,
  importBytes: 4096 * MEGABYTE,
  titleLength: 200,
  folderNameLength: 80,
  tagLength: 40,
  /** Of a name that Quipu makes. A name that a file arrives with is kept. */
  fileNameBytes: 200,
} as const;
