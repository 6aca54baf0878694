import type { ReactElement } from 'react';
import { Row } from '../../components/layout/Row';
import { Spinner } from '../../components/feedback/Spinner';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { t } from '../../messages/translate';
import { chooseBackupFile } from './choose-backup';
import type { FlowHost } from './flow-host';
import { useEntryFlow } from './use-entry-flow';

export function OpenBackupFileRow({ isDisabled }: { readonly isDisabled: boolean }): ReactElement {
  const controller = useSessionController();
  const { isRunning, startFlow } = useEntryFlow();

  async function openFile(host: FlowHost): Promise<void> {
    const source = await chooseBackupFile(host);
    if (source) await controller.openSource(source);
  }

  return (
    <Row
      icon="archive"
      leading={isRunning ? <Spinner /> : undefined}
      label={t('backup.chooser.openFile')}
      isDisabled={isDisabled || isRunning}
      onPress={() => startFlow(openFile)}
    />
  );
}
