import type { Clipboard } from '../../src/platform/system-services';

export class FakeClipboard implements Clipboard {
  text = '';

  copyText(text: string): Promise<void> {
    this.text = text;
    return Promise.resolve();
  }
}
