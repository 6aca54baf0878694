import type { FileIntents } from '../../modules/vault-native/src/file-intents-module';

interface Chooser {
  readonly action: 'send' | 'view';
  readonly uris: readonly string[];
  readonly mime: string | null;
  readonly close: () => void;
}

export class FakeFileIntents implements FileIntents {
  /** The chooser that was opened last. */
  chooser: Chooser | null = null;

  sendFiles(uris: readonly string[], mime: string) {
    return this.showChooser('send', uris, mime);
  }

  viewFile(uri: string, mime: string | null) {
    return this.showChooser('view', [uri], mime);
  }

  private async showChooser(
    action: Chooser['action'],
    uris: readonly string[],
    mime: string | null,
  ) {
    // As FileProvider does for a file outside temp_file_paths.xml.
    if (!uris.every((uri) => /^file:.*\/cache\/temporary\//.test(uri))) {
      throw new Error('Failed to find configured root');
    }
    await new Promise<void>((close) => (this.chooser = { action, uris, mime, close }));
  }
}
