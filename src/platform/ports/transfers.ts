export interface Transfer {
  /** Of a file among the device's media. */
  key: string;
  url: string;
  accessToken: string;
  signal: AbortSignal;
}

/** Moves attachments to and from the server without holding them in JavaScript. Both directions give the HTTP status. */
export interface Transfers {
  /** SHA-256, in hex. */
  hash(key: string): Promise<string>;
  upload(transfer: Transfer): Promise<number>;
  /** May leave a part of the file behind. */
  download(transfer: Transfer): Promise<number>;
}
