import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FolderPicker } from '../../components/folders/FolderPicker';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/primitives/Text';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useStore } from '../../hooks/app/use-store';
import type { VaultScreenProps } from '../../hooks/navigation/use-vault-navigation';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { useWaitingFiles } from '../../hooks/app/use-waiting-files';
import type { Folder } from '../../lib/vault';
import { formatNames, joinSentences } from '../../messages/list-messages';
import { t } from '../../messages/translate';
import { FileThumbnail } from './FileThumbnail';
import { useBackListener } from './use-back-listener';
import { useImport } from './use-import';

const MAX_NAMED_FILE_COUNT = 2;
/** These fit a screen 360 wide. */
const MAX_THUMBNAIL_COUNT = 5;
const THUMBNAIL_SIZE = 56;

export function ShareReceiverScreen({
  navigation,
}: VaultScreenProps<'ShareReceiver'>): ReactElement {
  const { importSources } = useImport();
  const waitingFiles = useWaitingFiles();
  const files = useStore(waitingFiles);
  const isWritable = useIsWritable();
  const unwritableReason = useViewOnlyMessage() ?? t('importing.share.indexUnreadable');
  const paddingBottom = useSafeAreaInsets().bottom;

  // Going back declines the files. After a lock, they wait for the next unlock.
  useBackListener(() => isWritable && waitingFiles.setState([]));

  function importFiles(folder: Folder | null): void {
    const request = { folderId: folder?.id ?? null, files: waitingFiles.getState() };
    if (request.files.length === 0) return;
    navigation.goBack();
    importSources({ ...request, duplicatePolicy: 'ask' });
  }

  return (
    <Screen
      title={t('importing.share.title', { count: files.length })}
      subtitle={formatNames(files, MAX_NAMED_FILE_COUNT)}
    >
      {isWritable ? (
        <View className="flex-1" style={{ paddingBottom }}>
          <View className="flex-row gap-2 px-4.5 pt-1">
            {files.slice(0, MAX_THUMBNAIL_COUNT).map(({ uri }, fileIndex) => (
              <FileThumbnail key={fileIndex} uri={uri} size={THUMBNAIL_SIZE} />
            ))}
          </View>
          <Text
            role="heading"
            aria-level={2}
            variant="label"
            tone="secondary"
            className="px-4.5 pb-1 pt-3"
          >
            {t('common.chooseFolder')}
          </Text>
          <FolderPicker onSelect={importFiles} />
        </View>
      ) : (
        <EmptyState
          icon="inbox"
          title={t('importing.share.unwritableTitle')}
          message={joinSentences([unwritableReason, t('importing.share.filesWait')])}
          actions={[
            { label: t('importing.share.keepWaiting'), onPress: () => navigation.goBack() },
            {
              label: t('importing.share.cancel'),
              onPress() {
                navigation.goBack();
                waitingFiles.setState([]);
              },
            },
          ]}
        />
      )}
    </Screen>
  );
}
