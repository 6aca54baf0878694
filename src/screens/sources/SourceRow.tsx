import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Spinner } from '../../components/feedback/Spinner';
import { Row } from '../../components/layout/Row';
import type { SheetAction } from '../../components/sheets/ActionList';
import { useSheets } from '../../components/sheets/use-sheets';
import { useStore } from '../../hooks/app/use-store';
import { useHasLargeText } from '../../hooks/layout/use-has-large-text';
import { useSession } from '../../hooks/session/use-session';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { formatFolderPath, isolateName } from '../../messages/format-name';
import { getFolderPath, hasFolder, type Source } from '../../lib/vault';
import { describeSourceStatus, getImportAllText } from '../../messages/source-messages';
import { t } from '../../messages/translate';
import type { FileSelection } from '../../services/import/import-entry';
import { getOperationStore } from '../../services/operations/resumable-operations';
import { isImportRunning, type SourceStatus } from '../../services/sources/source-checks';
import { useSessionFlow } from '../backup/use-session-flow';
import { chooseSourceAgain, confirmAndForgetSource, importFromSource } from './source-flows';

interface SourceRowProps {
  readonly source: Source;
  /** Undefined until the source has been checked. */
  readonly status: SourceStatus | undefined;
}

export function SourceRow({ source, status }: SourceRowProps): ReactElement {
  const { showActions } = useSheets();
  const { startFlow } = useSessionFlow();
  const isWritable = useIsWritable();
  const folders = useVaultIndex((index) => index.folders);
  const session = useSession();
  useStore(getOperationStore(session));
  const waitingText = isImportRunning(session)
    ? t('sources.status.waitingForImport')
    : t('sources.status.checking');
  const hasFailed = Boolean(status?.failureCode);
  const importFiles = (selection: FileSelection): void =>
    startFlow((host) => importFromSource(host, source, selection));

  function showMenu(): void {
    const actions: SheetAction[] = hasFailed
      ? [
          {
            icon: 'folder',
            label: t('sources.menu.chooseAgain'),
            description: t('sources.menu.chooseAgainDescription'),
            onPress: () => startFlow((host) => chooseSourceAgain(host, source)),
          },
        ]
      : [{ icon: 'refresh-cw', ...getImportAllText(), onPress: () => importFiles('all') }];
    actions.push({
      icon: 'folder-minus',
      label: t('sources.menu.forget'),
      isDestructive: true,
      onPress: () => startFlow((host) => confirmAndForgetSource(host, source)),
    });
    const message = hasFolder(folders, source.folderId)
      ? t('sources.menu.destination', {
          folderPath: formatFolderPath(getFolderPath(folders, source.folderId)),
        })
      : undefined;
    showActions({ title: source.name, message, actions });
  }

  const importButton = isWritable && status && status.newCount > 0 && (
    <Button variant="plain" label={t('common.import')} onPress={() => importFiles('new')} />
  );
  const isStacked = useHasLargeText() && Boolean(importButton);
  const trailing = status ? importButton : <Spinner />;
  return (
    <View>
      <Row
        icon={hasFailed ? 'alert-circle' : 'folder'}
        iconTone={hasFailed ? 'danger' : 'secondary'}
        label={isolateName(source.name)}
        description={status ? describeSourceStatus(status) : waitingText}
        trailing={!isStacked && trailing}
        onPress={isWritable ? showMenu : undefined}
      />
      {isStacked && <View className="items-end px-2 pb-1">{importButton}</View>}
    </View>
  );
}
