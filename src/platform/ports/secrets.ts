/** Where tokens are kept: the keychain on a phone, and only memory in a browser. */
export interface Secrets {
  /** Whether secrets outlive the app. Where they don't, the refresh token is kept in an HttpOnly cookie. */
  durable: boolean;
  read(name: string): Promise<string | null>;
  write(name: string, secret: string): Promise<void>;
  erase(name: string): Promise<void>;
}
