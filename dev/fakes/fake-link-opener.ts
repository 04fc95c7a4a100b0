import type { LinkOpener } from '../../src/ports/link-opener';

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];
  readonly copiedUrls: string[] = [];
  /** While true, `open` rejects, as on a phone with no app for the link. */
  isFailing = false;

  async open(url: string): Promise<void> {
    if (this.isFailing) throw new Error(`No app can open url ${url}`);
    this.openedUrls.push(url);
  }

  async copy(url: string): Promise<void> {
    this.copiedUrls.push(url);
  }
}
