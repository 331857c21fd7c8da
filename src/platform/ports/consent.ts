/** How a drive's consent page is shown outside the app, and how its answer gets back in. */
export interface ConsentPages {
  /** Where a browser wants the answer sent. On a phone it comes as a `quipu://` link. */
  site?: string;
  /** Called straight from a press, since a browser opens a window at no other time. */
  prepare(): { show(url: string): unknown; close?(): void };
  /** Hears each link that comes back. The result stops it. */
  listen(hear: (link: string) => void): () => void;
  /** The link that started the app. A phone may end the app while its user is at the consent page. */
  launchLink?(): Promise<string | null | undefined>;
}
