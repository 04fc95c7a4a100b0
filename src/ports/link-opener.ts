export interface LinkOpener {
  /** Opens `url` in the browser or the app that handles it. Rejects if nothing can. */
  open(url: string): Promise<void>;
  copy(url: string): Promise<void>;
}
