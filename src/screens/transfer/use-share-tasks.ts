import { useEffect } from 'react';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { useStore } from '../../hooks/app/use-store';
import { useToast } from '../../hooks/feedback/use-toast';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useWaitingFiles } from '../../hooks/app/use-waiting-files';
import { t } from '../../messages/translate';
import { createStore } from '../../services/store';

/** A share of plain text, or of files that the sender did not grant, awaits its message. */
const emptyShareStore = createStore(false);

/** Collects shared files, whether or not a vault is unlocked. */
export function useShareListener(): void {
  const { shareReceiver } = usePlatform();
  const waitingFiles = useWaitingFiles();
  useEffect(
    () =>
      shareReceiver.subscribe((files) => {
        if (files.length === 0) return emptyShareStore.setState(true);
        // People share again when the first attempt ends at Unlock or without a drive.
        const sharedUris = new Set(files.map(({ uri }) => uri));
        const earlierFiles = waitingFiles.getState().filter(({ uri }) => !sharedUris.has(uri));
        waitingFiles.setState([...earlierFiles, ...files]);
      }),
    [shareReceiver, waitingFiles],
  );
}

/** Opens the Share receiver whenever shared files wait in an unlocked vault. */
export function useShareNavigation(): void {
  const navigation = useVaultNavigation();
  const { signal } = useSession();
  const { showToast } = useToast();
  const files = useStore(useWaitingFiles());
  const hasEmptyShare = useStore(emptyShareStore);

  useEffect(() => {
    if (files.length > 0) navigation.navigate('ShareReceiver', undefined, { pop: true });
  }, [files, navigation]);

  useEffect(() => {
    if (!hasEmptyShare || signal.aborted) return;
    emptyShareStore.setState(false);
    showToast(t('importing.share.empty'));
  }, [hasEmptyShare, showToast, signal]);
}
