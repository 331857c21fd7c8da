/** A file that can be read piece by piece, so that it never has to fit in memory. */
export interface SourceFile {
  /** Its name or, in a folder that was picked, its path with `/`, starting with the name of that folder. */
  path: string;
  /** -1 for a file or folder that could not be listed. */
  size: number;
  modifiedAt: number | null;
  /** Where a phone keeps it, so that it can be copied without passing through JavaScript. */
  uri?: string;
  /** Gives fewer bytes than asked for only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
  /** Stops writing and removes what was written. */
  discard(): Promise<void>;
}

export interface OutgoingFile extends FileWriter {
  /** After `close`: opens the share sheet, or downloads the file. False when the user backed out. */
  handOver(): Promise<boolean>;
}

/** The bytes of attachments. A key is a file name, so it stays valid when the app's folder moves. */
export interface MediaFiles {
  create(key: string): Promise<FileWriter>;
  copyIn(key: string, source: SourceFile): Promise<void>;
  /** Null when the bytes are not on this device. */
  open(key: string): Promise<SourceFile | null>;
  /** An address that an image, a player or the editor page can load: `file:` on phones, `blob:` or `data:` in a browser. */
  url(key: string, mime: string): Promise<string | null>;
  remove(key: string): Promise<void>;
}

export interface Files {
  media: MediaFiles;
  /** Both give null when the user backs out. */
  pickFiles(): Promise<SourceFile[] | null>;
  pickFolder(): Promise<SourceFile[] | null>;
  /** Where files can be dragged onto the window. Returns the function that stops listening. */
  watchDrops?(listener: {
    onHover(over: boolean): void;
    onDrop(files: Promise<SourceFile[]>): void;
  }): () => void;
  /** Starts a file that is meant for the user, such as an export. */
  createOutgoing(name: string, mime: string): Promise<OutgoingFile>;
}
